import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ChipRow} from 'common/Chip/ChipRow';
import {GestureHint} from 'common/GestureHint/GestureHint';
import {IconButton} from 'common/IconButton/IconButton';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ORBIT, WALK} from 'scene/camera/poses';
import {getViewpointIds} from 'scene/camera/viewpoints';
import {selectIsReadOnly} from 'store/session/selectors';
import {AppearancePanel} from './AppearancePanel';
import {MiniPlan} from './MiniPlan';
import {styles} from './styles';

const text = strings.roomView;

const MODE_OPTIONS = [
  {value: ORBIT, label: text.modes.orbit, icon: Rotate3d},
  {value: WALK, label: text.modes.walk, icon: Footprints},
];
const TABLET_PLAN_SIZE = {width: 168, height: 140};
const PHONE_PLAN_SIZE = {width: 112, height: 100};
const MIN_ROW_WIDTH = 700;

/** The controls that float over the picture. */
export function ViewControls({
  design,
  camera,
  settings,
  onChangeSettings,
  onCapture,
}) {
  const {isPhone, hasSidePanel, width} = useLayout();
  const isReadOnly = useSelector(selectIsReadOnly);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isStacked = width < MIN_ROW_WIDTH;
  const togglePanel = () => setIsPanelOpen(!isPanelOpen);
  const viewpointChips = (
    <ChipRow
      options={getViewpointIds(design).map(id => ({
        value: id,
        label: text.viewpoints[id],
      }))}
      value={camera.viewpointId}
      onChange={camera.selectViewpoint}
      style={isStacked ? styles.stackedChips : styles.inlineChips}
      contentStyle={isStacked && styles.stackedChipContent}
    />
  );

  return (
    <View style={styles.overlay}>
      <View style={styles.topRow}>
        <SegmentedControl
          options={MODE_OPTIONS}
          value={camera.mode}
          onChange={camera.selectMode}
        />
        <MiniPlan
          design={design}
          controller={camera.controller}
          size={isPhone ? PHONE_PLAN_SIZE : TABLET_PLAN_SIZE}
          onSelectPoint={camera.standAt}
        />
      </View>
      <View style={styles.middle}>
        {!isPanelOpen && (
          <GestureHint
            key={camera.mode}
            hintId={`roomView.${camera.mode}`}
            text={text.hints[camera.mode]}
            style={styles.hint}
          />
        )}
      </View>
      {isStacked && !isPanelOpen && viewpointChips}
      <View style={styles.bottomRow}>
        {!isStacked && viewpointChips}
        <View style={[styles.actions, isStacked && styles.fill]}>
          {!hasSidePanel ? (
            <IconButton
              icon={SunMoon}
              label={text.appearance}
              isOutlined
              aria-expanded={isPanelOpen}
              onPress={togglePanel}
              style={styles.squareButton}
            />
          ) : (
            <Button
              variant="secondary"
              icon={SunMoon}
              label={text.appearance}
              aria-expanded={isPanelOpen}
              onPress={togglePanel}
            />
          )}
          <Button
            icon={Camera}
            label={text.capture}
            disabled={isReadOnly}
            onPress={onCapture}
            style={isStacked && styles.fill}
          />
        </View>
      </View>
      {isPanelOpen && (
        <View style={[styles.panelFrame, !isPhone && styles.raisedPanelFrame]}>
          <AppearancePanel
            design={design}
            settings={settings}
            onChangeSettings={onChangeSettings}
            onClose={togglePanel}
            style={isStacked && styles.stackedPanel}
          />
        </View>
      )}
    </View>
  );
}
