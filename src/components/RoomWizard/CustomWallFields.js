import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {removeWall} from 'domain/room/draft';
import {getFieldId} from 'domain/room/draftFields';
import {WALL_COUNT_LIMITS} from 'domain/room/limits';
import strings from 'localization/en';
import {MeasuredField} from './MeasuredField';
import {getFieldLabel} from './fieldText';
import {styles} from './styles';

const text = strings.roomWizard;

const TURN_OPTIONS = [
  {value: 'left', label: text.turns.left, icon: CornerUpLeft},
  {value: 'right', label: text.turns.right, icon: CornerUpRight},
  {value: 'other', label: text.turns.other},
];

/** Interior angles. 'other' starts at a cut-off corner, the most common one. */
const ANGLE_TEXTS_BY_TURN = {left: '270', right: '90', other: '135'};

function TurnFields({angleField, wall, outline, sequence, removeButton}) {
  const squareTurn = ['left', 'right'].find(
    turn => ANGLE_TEXTS_BY_TURN[turn] === angleField.text,
  );
  // The angle field stays open while it is active, since its text can pass through "90".
  const isEditingAngle = sequence.activeField?.id === angleField.id;
  const turn = isEditingAngle ? 'other' : (squareTurn ?? 'other');

  function handleChange(nextTurn) {
    if (nextTurn !== turn) {
      sequence.changeText(angleField, ANGLE_TEXTS_BY_TURN[nextTurn]);
    }
    if (isEditingAngle && nextTurn !== 'other') {
      sequence.armField(null);
    }
  }

  return (
    <>
      <View style={styles.turnRow}>
        <SegmentedControl
          label={text.turnAfter(wall.label)}
          options={TURN_OPTIONS}
          value={turn}
          onChange={handleChange}
          style={styles.fill}
        />
        {removeButton}
      </View>
      {turn === 'other' && (
        <MeasuredField
          field={angleField}
          label={getFieldLabel(angleField, outline)}
          sequence={sequence}
        />
      )}
    </>
  );
}

/** Each wall of a custom room: its length, then the turn to the next wall. */
export function CustomWallFields({
  draft,
  evaluation,
  sequence,
  autoFocusFieldId,
  onChangeDraft,
  onAddWall,
}) {
  const {fields, outline} = evaluation;
  const findField = (kind, wall) =>
    fields.find(field => field.id === getFieldId(kind, wall.id));

  return outline.walls.map(wall => {
    const lengthField = findField('wallLength', wall);
    const angleField = findField('wallAngle', wall);
    const removeButton = (
      <IconButton
        icon={Trash}
        label={text.removeWall(wall.label)}
        color="textSecondary"
        disabled={outline.walls.length <= WALL_COUNT_LIMITS.min}
        onPress={() => onChangeDraft(removeWall(draft, wall.id))}
      />
    );
    return (
      <View key={wall.id} style={styles.wallGroup}>
        <MeasuredField
          field={lengthField}
          label={getFieldLabel(lengthField, outline)}
          sequence={sequence}
          autoFocus={lengthField.id === autoFocusFieldId}
        />
        {angleField ? (
          <TurnFields
            angleField={angleField}
            wall={wall}
            outline={outline}
            sequence={sequence}
            removeButton={removeButton}
          />
        ) : (
          <View style={styles.turnRow}>
            <Button
              variant="dashed"
              icon={Plus}
              label={text.addWall}
              disabled={outline.walls.length >= WALL_COUNT_LIMITS.max}
              onPress={onAddWall}
              style={styles.fill}
            />
            {removeButton}
          </View>
        )}
      </View>
    );
  });
}
