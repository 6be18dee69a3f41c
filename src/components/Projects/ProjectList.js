import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useState} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {ActionMenu} from 'common/Modal/ActionMenu';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {selectIsReadOnly} from 'store/session/selectors';
import {ProjectRow} from './ProjectRow';
import {styles} from './styles';
import {useProjectActions} from './useProjectActions';

const CLOCK_INTERVAL_MS = 60000;

function useCurrentMinute() {
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    const intervalId = setInterval(
      () => setNowMs(clock.now()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);
  return nowMs;
}

function describeProject({customerName, roomName}) {
  return `${customerName}, ${roomName}`;
}

export function ProjectList({summaries, emptyState, gutter}) {
  const {openProject, editProject, duplicateProject, deleteProject} =
    useProjectActions();
  const isReadOnly = useSelector(selectIsReadOnly);
  const nowMs = useCurrentMinute();
  const [menuProjectId, setMenuProjectId] = useState(null);
  const [projectIdToDelete, setProjectIdToDelete] = useState(null);
  // Looked up on each render, because a sync can delete the project behind a dialog.
  const findSummary = id => id && summaries.find(summary => summary.id === id);
  const menuSummary = findSummary(menuProjectId);
  const summaryToDelete = findSummary(projectIdToDelete);

  function confirmDelete() {
    deleteProject(projectIdToDelete);
    setProjectIdToDelete(null);
  }

  return (
    <>
      <FlatList
        data={summaries}
        keyExtractor={summary => summary.id}
        renderItem={({item}) => (
          <ProjectRow
            summary={item}
            nowMs={nowMs}
            canDelete={!isReadOnly}
            onOpen={openProject}
            onOpenMenu={setMenuProjectId}
            onDelete={setProjectIdToDelete}
          />
        )}
        ListEmptyComponent={emptyState}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, {paddingHorizontal: gutter}]}
      />
      {menuSummary && (
        <ActionMenu
          isVisible
          title={describeProject(menuSummary)}
          onClose={() => setMenuProjectId(null)}
          actions={[
            {
              label: strings.projects.editDetails,
              icon: Pencil,
              onPress: () => editProject(menuSummary.id),
            },
            {
              label: strings.projects.duplicate,
              icon: Copy,
              disabled: isReadOnly,
              onPress: () => duplicateProject(menuSummary.id),
            },
            {
              label: strings.projects.delete,
              icon: Trash2,
              color: 'error',
              disabled: isReadOnly,
              onPress: () => setProjectIdToDelete(menuSummary.id),
            },
          ]}
        />
      )}
      {summaryToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={strings.projects.deleteTitle(describeProject(summaryToDelete))}
          message={strings.projects.deleteMessage}
          confirmLabel={strings.common.delete}
          onConfirm={confirmDelete}
          onCancel={() => setProjectIdToDelete(null)}
        />
      )}
    </>
  );
}
