import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {PlanExportSheet} from 'components/Elevations/ExportSheet';
import {SheetCapture} from 'components/Elevations/SheetCapture';
import {ProjectShell} from 'components/ProjectShell/ProjectShell';
import {findItem} from 'domain/placement/items';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectDesign} from 'store/design/selectors';
import {selectProject} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {colors} from 'theme';
import {PlanToolbar} from './canvas/PlanToolbar';
import {OverviewPanel} from './panels/OverviewPanel';
import {ProductPanel} from './panels/ProductPanel';
import {useDesignIssues} from './panels/useDesignIssues';
import {usePlannerEdits} from './usePlannerEdits';
import {usePlannerLayout} from './usePlannerLayout';
import {Workspace} from './Workspace';

/** The optional route parameter `placementId` selects an item when the screen opens. */
export function PlannerScreen({navigation, route}) {
  const {projectId, placementId = null} = route.params;
  const {hasSideColumn, hasPermanentPanel} = usePlannerLayout();
  const design = useSelector(state => selectDesign(state, projectId));
  const roomName = useSelector(
    state => selectProject(state, projectId).roomName,
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const issues = useDesignIssues(design);
  const {edits, attempt} = usePlannerEdits(projectId);
  const [selectedId, setSelectedId] = useState(placementId);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  // Undo or a sync can remove the selected item.
  const selectedItem = findItem(design.items, selectedId);
  const sharedProps = {design, edits, isReadOnly, onSelect: setSelectedId};

  function renderPanel() {
    if (selectedItem) {
      return (
        <ProductPanel
          key={selectedItem.id}
          item={selectedItem}
          issues={issues}
          attempt={attempt}
          {...sharedProps}
        />
      );
    }
    if (!hasPermanentPanel && !isOverviewOpen) {
      return null;
    }
    return (
      <OverviewPanel
        issues={issues}
        isSharing={isSharing}
        onShare={() => setIsSharing(true)}
        onClose={hasPermanentPanel ? null : () => setIsOverviewOpen(false)}
        {...sharedProps}
      />
    );
  }

  const panel = renderPanel();
  const chooseLook = () => navigation.navigate(ROUTES.LOOKS, {projectId});

  return (
    <ProjectShell projectId={projectId}>
      <View style={styles.container}>
        {isSharing && (
          <SheetCapture
            title={strings.planner.formatShareTitle(roomName)}
            onFinish={() => setIsSharing(false)}>
            <PlanExportSheet design={design} />
          </SheetCapture>
        )}
        <View style={styles.cover}>
          <PanelLayout panel={hasSideColumn ? null : panel}>
            {panel === null && (
              <PlanToolbar
                issues={issues}
                isFloating={hasSideColumn}
                onOpenOverview={() => setIsOverviewOpen(true)}
                onChooseLook={isReadOnly ? null : chooseLook}
              />
            )}
            <Workspace
              selectedItem={selectedItem}
              attempt={attempt}
              sidePanel={hasSideColumn ? panel : null}
              isDrawerCovered={!hasPermanentPanel && panel !== null}
              onSuggestLayout={() =>
                navigation.navigate(ROUTES.SUGGESTIONS, {projectId})
              }
              {...sharedProps}
            />
          </PanelLayout>
        </View>
      </View>
    </ProjectShell>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  // Hides the sheet that is being captured.
  cover: {flex: 1, backgroundColor: colors.background},
});
