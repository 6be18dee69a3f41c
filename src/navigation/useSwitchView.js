import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ROUTES} from './routes';

/**
 * Returns `switchView(routeName, params)`, which leaves only that route above
 * Projects, so that switching views never grows the stack.
 */
export function useSwitchView() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch(state => {
        const [projectsRoute] = state.routes;
        const routes =
          name === ROUTES.PROJECTS
            ? [projectsRoute]
            : [projectsRoute, {name, params}];
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      }),
    [navigation],
  );
}
