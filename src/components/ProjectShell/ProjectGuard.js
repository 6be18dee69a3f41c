import {useNavigation} from '@react-navigation/native';
import FolderX from 'lucide-react-native/icons/folder-x';
import Ruler from 'lucide-react-native/icons/ruler';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Screen} from 'common/Screen/Screen';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {selectProject, selectProjectRecords} from 'store/records/selectors';

function BackToProjectsButton({variant}) {
  const switchView = useSwitchView();
  return (
    <Button
      variant={variant}
      label={strings.navigation.backToProjects}
      onPress={() => switchView(ROUTES.PROJECTS)}
    />
  );
}

/** Renders `children` only while the project exists; a sync can delete it at any time. */
export function ProjectGuard({projectId, children}) {
  const hasProject = useSelector(
    state => selectProject(state, projectId) !== null,
  );
  if (hasProject) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon={FolderX}
        title={strings.navigation.projectMissingTitle}
        message={strings.navigation.projectMissingMessage}>
        <BackToProjectsButton variant="primary" />
      </EmptyState>
    </Screen>
  );
}

/** Renders `children` only while the project has a room, so that `selectDesign` is not null. */
export function DesignGuard({projectId, children}) {
  const navigation = useNavigation();
  const hasRoom = useSelector(
    state => selectProjectRecords(state, projectId).room !== null,
  );
  return (
    <ProjectGuard projectId={projectId}>
      {hasRoom ? (
        children
      ) : (
        <Screen>
          <EmptyState
            icon={Ruler}
            title={strings.navigation.roomMissingTitle}
            message={strings.navigation.roomMissingMessage}>
            <BackToProjectsButton variant="secondary" />
            <Button
              label={strings.navigation.measureRoom}
              onPress={() =>
                navigation.navigate(ROUTES.ROOM_WIZARD, {projectId})
              }
            />
          </EmptyState>
        </Screen>
      )}
    </ProjectGuard>
  );
}
