import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {createId} from 'domain/ids';
import {removeRecord} from 'domain/recordChanges';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {writeRecords} from 'store/records/actions';
import {buildProjectCopy} from 'store/records/copyProject';
import {
  selectProjectRecords,
  selectProjectSummaries,
} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {getOptionName} from './getOptionName';

/** Returns stable functions that open, edit, duplicate and delete a project by id. */
export function useProjectActions() {
  const navigation = useNavigation();
  const store = useStore();
  const {clock, notifier} = useServices();

  return useMemo(
    () => ({
      openProject(projectId) {
        const state = store.getState();
        const needsRoom =
          !selectProjectRecords(state, projectId).room &&
          !selectIsReadOnly(state);
        navigation.navigate(needsRoom ? ROUTES.ROOM_WIZARD : ROUTES.PLANNER, {
          projectId,
        });
      },
      editProject(projectId) {
        navigation.navigate(ROUTES.PROJECT_DETAILS, {projectId});
      },
      /** Returns the copy's id, or null when the write is refused. */
      duplicateProject(projectId) {
        const state = store.getState();
        const source = selectProjectRecords(state, projectId);
        const fields = {
          id: createId(),
          createdAt: new Date(clock.now()).toISOString(),
          roomName: getOptionName(
            source.project,
            selectProjectSummaries(state),
          ),
        };
        if (!store.dispatch(writeRecords(buildProjectCopy(source, fields)))) {
          return null;
        }
        notifier.showToast({
          type: 'success',
          text: strings.projects.duplicated(fields.roomName),
        });
        return fields.id;
      },
      deleteProject(projectId) {
        store.dispatch(writeRecords([removeRecord('project', projectId)]));
      },
    }),
    [clock, navigation, notifier, store],
  );
}
