import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {FieldRow} from 'common/Field/FieldRow';
import {Panel} from 'common/Panel/Panel';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {getWallElevation} from 'domain/elevation/wallElevation';
import {findWall} from 'domain/room/outline';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {selectDesign} from 'store/design/selectors';
import {selectProject} from 'store/records/selectors';
import {ProjectShell} from '../ProjectShell/ProjectShell';
import {PlanExportSheet, WallExportSheet} from './ExportSheet';
import {KeyPlan} from './KeyPlan';
import {SettingOutTable} from './SettingOutTable';
import {SheetCapture} from './SheetCapture';
import {WallSheet} from './WallSheet';
import {styles} from './styles';

const text = strings.elevations;

const KEY_PLAN_SIZE = {width: 300, height: 200};
const PHONE_KEY_PLAN_SIZE = {width: 190, height: 170};

export function ElevationsScreen({route}) {
  const {projectId} = route.params;
  const {isPhone, hasSidePanel} = useLayout();
  const design = useSelector(state => selectDesign(state, projectId));
  const roomName = useSelector(
    state => selectProject(state, projectId).roomName,
  );
  const [wallId, setWallId] = useState(null);
  const [selectedItemId, setSelectedItemId] = useState(null);
  // 'wall', 'plan', or null while nothing is being shared.
  const [sharedSheet, setSharedSheet] = useState(null);
  const {walls} = design.outline;
  const wall = findWall(design.outline, wallId) ?? walls[0];
  const elevation = useMemo(
    () => getWallElevation(design, wall),
    [design, wall],
  );
  const isPanelWide = !hasSidePanel && !isPhone;

  function showWall({id}) {
    setWallId(id);
    setSelectedItemId(null);
  }

  const shareButtons = [
    ['wall', text.shareWall],
    ['plan', text.sharePlan],
  ].map(([sheet, label]) => (
    <Button
      key={sheet}
      variant="secondary"
      icon={Share}
      label={label}
      isLoading={sharedSheet === sheet}
      disabled={sharedSheet !== null}
      onPress={() => setSharedSheet(sheet)}
    />
  ));

  const panel = (
    <Panel
      footer={!isPhone && <FieldRow>{shareButtons}</FieldRow>}
      isFooterPinned>
      <View style={[styles.details, isPanelWide && styles.wideDetails]}>
        <View style={styles.keyPlan}>
          <KeyPlan
            design={design}
            wallId={wall.id}
            onSelectWall={showWall}
            {...(isPhone ? PHONE_KEY_PLAN_SIZE : KEY_PLAN_SIZE)}
          />
          {isPhone && <View style={styles.shareButtons}>{shareButtons}</View>}
        </View>
        <View style={isPanelWide && styles.fill}>
          <SettingOutTable
            elevation={elevation}
            selectedItemId={selectedItemId}
            onSelectItem={setSelectedItemId}
          />
        </View>
      </View>
    </Panel>
  );

  return (
    <ProjectShell projectId={projectId}>
      <View style={styles.container}>
        {sharedSheet && (
          <SheetCapture
            title={`${roomName} · ${sharedSheet === 'wall' ? text.wall(wall.label) : text.plan}`}
            onFinish={() => setSharedSheet(null)}>
            {sharedSheet === 'wall' ? (
              <WallExportSheet design={design} elevation={elevation} />
            ) : (
              <PlanExportSheet design={design} />
            )}
          </SheetCapture>
        )}
        <View style={styles.cover}>
          <PanelLayout panel={panel} sheetHeight="36%">
            <WallSheet
              design={design}
              elevation={elevation}
              selectedItemId={selectedItemId}
              onTurn={step =>
                showWall(walls.at((wall.index + step) % walls.length))
              }
            />
          </PanelLayout>
        </View>
      </View>
    </ProjectShell>
  );
}
