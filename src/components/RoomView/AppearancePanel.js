import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {SwatchPicker} from 'common/SwatchPicker/SwatchPicker';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import {PAINT_COLOURS} from 'domain/catalogue/paints';
import {putRecord} from 'domain/recordChanges';
import {useBackButton} from 'hooks/useBackButton';
import strings from 'localization/en';
import {applyDesignEdit} from 'store/design/actions';
import {selectIsReadOnly} from 'store/session/selectors';
import {styles} from './styles';

const text = strings.roomView;

const LIGHTING_OPTIONS = [
  {value: 'daylight', label: text.lightingOptions.daylight, icon: Sun},
  {value: 'evening', label: text.lightingOptions.evening, icon: Moon},
];

const PAINT_OPTIONS = Object.entries(PAINT_COLOURS).map(([id, colour]) => ({
  value: colour,
  colour,
  label: text.paintColours[id],
}));

/** Lighting and props are view settings; the paint colour is part of the design. */
export function AppearancePanel({
  design,
  settings,
  onChangeSettings,
  onClose,
  style,
}) {
  const dispatch = useDispatch();
  const isReadOnly = useSelector(selectIsReadOnly);
  const {projectId, room} = design;
  useBackButton(onClose, true);

  function changePaint(colour) {
    const paintColour = colour === PAINT_COLOURS.chalk ? null : colour;
    dispatch(
      applyDesignEdit({
        projectId,
        changes: [putRecord('room', {...room, paintColour})],
      }),
    );
  }

  return (
    <View style={[styles.floating, styles.panel, style]}>
      <View style={styles.panelHeader}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {text.appearance}
        </Text>
        <IconButton icon={X} label={strings.common.close} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.panelContent}>
        <SegmentedControl
          label={text.lighting}
          options={LIGHTING_OPTIONS}
          value={settings.lighting}
          onChange={lighting => onChangeSettings({lighting})}
        />
        <SwatchPicker
          label={text.paint}
          options={PAINT_OPTIONS}
          value={room.paintColour ?? PAINT_COLOURS.chalk}
          onChange={changePaint}
          disabled={isReadOnly}
        />
        <SwitchRow
          label={text.props}
          description={text.propsDescription}
          value={settings.hasProps}
          onChange={hasProps => onChangeSettings({hasProps})}
        />
      </ScrollView>
    </View>
  );
}
