import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {applyDesignEdit} from 'store/design/actions';
import {useServices} from './useServices';

/** Returns a function that applies `changes` as one undo step, shows `message` and leaves the screen. */
export function useApplyAndReturn(projectId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {notifier} = useServices();
  return (changes, message) => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      // Shown first, so that the store's own message (read-only, back in draft) replaces it.
      notifier.showToast({type: 'success', text: message});
      dispatch(applyDesignEdit({projectId, changes}));
      navigation.goBack();
    }
  };
}
