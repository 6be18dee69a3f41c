import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Chip} from 'common/Chip/Chip';
import {Field} from 'common/Field/Field';
import {Panel} from 'common/Panel/Panel';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import strings from 'localization/en';
import {MeasuredField} from './MeasuredField';
import {getFieldLabel, getOpeningProblem, getOpeningTitle} from './fieldText';
import {styles} from './styles';

const text = strings.roomWizard;

/** The field beside which each conflict is reported. */
const FIELD_KINDS_BY_CONFLICT = {
  beyondWall: 'offset',
  overlapsOpening: 'offset',
  aboveCeiling: 'height',
};

function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
  }));
}

/** The fields of one door or window. */
export function OpeningPanel({
  entry,
  outline,
  sequence,
  onChange,
  onChooseWall,
  onRemove,
  onClose,
}) {
  const {opening, fields, conflict} = entry;
  const problem = getOpeningProblem(entry);
  const footer = (
    <View style={styles.buttonRow}>
      <Button
        variant="destructive"
        icon={Trash}
        label={strings.common.delete}
        aria-label={text.removeOpening[opening.type]}
        onPress={onRemove}
      />
      <Button
        label={strings.common.done}
        onPress={onClose}
        style={styles.fill}
      />
    </View>
  );

  return (
    <Panel
      title={getOpeningTitle(opening, outline)}
      subtitle={text.openingHint}
      footer={footer}
      isFooterPinned
      scrollRef={sequence.scrollRef}>
      <Field
        label={text.wall}
        error={conflict?.code === 'missingWall' ? problem : null}>
        <View style={styles.chips}>
          {outline.walls.map(wall => (
            <Chip
              key={wall.id}
              label={wall.label}
              aria-label={text.moveToWall(wall.label)}
              isSelected={wall.id === opening.wallId}
              onPress={() => onChooseWall(wall)}
            />
          ))}
        </View>
      </Field>
      {fields.map(field => (
        <MeasuredField
          key={field.id}
          field={field}
          label={getFieldLabel(field, outline)}
          sequence={sequence}
          conflictMessage={
            FIELD_KINDS_BY_CONFLICT[conflict?.code] === field.kind
              ? problem
              : null
          }
        />
      ))}
      {opening.type === 'door' && (
        <>
          <SegmentedControl
            label={text.swing}
            options={toOptions(text.swings)}
            value={opening.swing}
            onChange={swing => onChange({swing})}
          />
          <SegmentedControl
            label={
              opening.swing === 'sliding' ? text.slideSide : text.hingeSide
            }
            options={toOptions(text.hingeSides)}
            value={opening.hingeSide}
            onChange={hingeSide => onChange({hingeSide})}
          />
        </>
      )}
    </Panel>
  );
}
