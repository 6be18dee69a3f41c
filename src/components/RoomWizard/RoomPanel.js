import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Divider} from 'common/Divider/Divider';
import {Panel} from 'common/Panel/Panel';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import {
  adjustLastWall,
  changeLayout,
  reverseDraftWalls,
} from 'domain/room/draft';
import {ROOM_LAYOUTS} from 'domain/room/layouts';
import strings from 'localization/en';
import {selectIsRangefinderConnected} from 'store/rangefinder/selectors';
import {AdjustWallDialog} from './AdjustWallDialog';
import {ClosureNotice} from './ClosureNotice';
import {CustomWallFields} from './CustomWallFields';
import {MeasuredField} from './MeasuredField';
import {OpeningList} from './OpeningList';
import {StepButtons} from './StepButtons';
import {getFieldLabel, getMeasureHint, getOpeningTitle} from './fieldText';
import {styles} from './styles';

const text = strings.roomWizard;

/** Returns why Next is disabled, unless ClosureNotice says so or nothing is wrong. */
function getBlockingReason({fields, openingEntries, outline}) {
  const field = fields.find(({error}) => error);
  if (field) {
    const formatReason =
      field.error === 'required' ? text.missingField : text.invalidField;
    return formatReason(getFieldLabel(field, outline));
  }
  const entry = openingEntries.find(({isBlocking}) => isBlocking);
  return entry
    ? text.invalidField(getOpeningTitle(entry.opening, outline))
    : null;
}

/** The walls, the ceiling and the list of openings. */
export function RoomPanel({
  draft,
  evaluation,
  sequence,
  autoFocusFieldId,
  notice,
  onChangeDraft,
  onAddWall,
  onSelectOpening,
  onAddOpening,
  onBack,
  onNext,
}) {
  const isConnected = useSelector(selectIsRangefinderConnected);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const {fields, outline, layoutId, walls, closure} = evaluation;
  const {shape} = ROOM_LAYOUTS[layoutId];
  const blockingReason = getBlockingReason(evaluation);

  function applyAdjustment() {
    setIsAdjusting(false);
    onChangeDraft(adjustLastWall(draft));
  }

  function openAdjustment() {
    // A reading must not change a wall behind the dialog.
    sequence.armField(null);
    setIsAdjusting(true);
  }

  const footer = (
    <>
      <ClosureNotice
        evaluation={evaluation}
        onAdjust={openAdjustment}
        onReverse={() => onChangeDraft(reverseDraftWalls(draft))}
      />
      {blockingReason && (
        <Text variant="caption" color="textSecondary" align="center">
          {blockingReason}
        </Text>
      )}
      <StepButtons
        isNextDisabled={!evaluation.roomProperties}
        onBack={onBack}
        onNext={onNext}
      />
    </>
  );

  return (
    <Panel
      title={text.measureTitle}
      footer={footer}
      isFooterPinned
      scrollRef={sequence.scrollRef}>
      {notice}
      <Text variant="label" color="textSecondary" style={styles.hint}>
        {getMeasureHint(sequence.activeField, evaluation, isConnected)}
      </Text>
      {shape === 'custom' && (
        <CustomWallFields
          draft={draft}
          evaluation={evaluation}
          sequence={sequence}
          autoFocusFieldId={autoFocusFieldId}
          onAddWall={onAddWall}
          onChangeDraft={onChangeDraft}
        />
      )}
      {(shape === 'custom' ? fields.slice(-1) : fields).map(field => (
        <MeasuredField
          key={field.id}
          field={field}
          label={getFieldLabel(field, outline)}
          sequence={sequence}
          autoFocus={field.id === autoFocusFieldId}
        />
      ))}
      {shape === 'L' && closure.status === 'closed' && (
        <Text variant="caption" color="textSecondary">
          {text.derivedWalls(...outline.walls.slice(-2))}
        </Text>
      )}
      {shape === 'rectangle' && (
        <SwitchRow
          label={text.outOfSquare}
          value={layoutId === 'outOfSquare'}
          onChange={isOn =>
            onChangeDraft(
              changeLayout(draft, isOn ? 'outOfSquare' : 'rectangle'),
            )
          }
        />
      )}
      <Divider />
      <OpeningList
        evaluation={evaluation}
        onSelect={onSelectOpening}
        onAdd={onAddOpening}
      />
      {isAdjusting && (
        <AdjustWallDialog
          walls={walls}
          adjustedWalls={closure.adjustedWalls}
          onConfirm={applyAdjustment}
          onCancel={() => setIsAdjusting(false)}
        />
      )}
    </Panel>
  );
}
