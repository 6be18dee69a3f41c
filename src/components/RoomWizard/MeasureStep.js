import {useState} from 'react';
import {useSelector} from 'react-redux';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {
  addWall,
  putOpeningDraft,
  removeOpeningDraft,
  setRoomFieldText,
} from 'domain/room/draft';
import {getFieldId} from 'domain/room/draftFields';
import {
  createOpeningDraft,
  getOpeningReadingLimits,
  moveOpeningDraft,
} from 'domain/room/draftOpenings';
import {useBackButton} from 'hooks/useBackButton';
import {selectIsRangefinderConnected} from 'store/rangefinder/selectors';
import {OpeningPanel} from './OpeningPanel';
import {RoomPanel} from './RoomPanel';
import {SketchView} from './SketchView';
import {PANEL_WIDTH, SHEET_HEIGHT} from './styles';
import {useFieldSequence} from './useFieldSequence';

/** The sketch beside the room's fields, or beside the fields of the selected opening. */
export function MeasureStep({
  draft,
  evaluation,
  notice,
  initialOpeningId,
  onChangeDraft,
  onBack,
  onNext,
}) {
  const isConnected = useSelector(selectIsRangefinderConnected);
  const [initialFieldId] = useState(() =>
    initialOpeningId
      ? getFieldId('offset', initialOpeningId)
      : (evaluation.fields.find(field => field.error)?.id ?? null),
  );
  const [autoFocusFieldId, setAutoFocusFieldId] = useState(
    isConnected ? null : initialFieldId,
  );
  const [selectedOpeningId, setSelectedOpeningId] = useState(initialOpeningId);
  const entry = evaluation.openingEntries.find(
    ({opening}) => opening.id === selectedOpeningId,
  );

  function changeOpening(properties) {
    onChangeDraft(putOpeningDraft(draft, {...entry.draft, ...properties}));
  }

  const sequence = useFieldSequence({
    fields: entry?.fields ?? evaluation.fields,
    initialFieldId,
    getReadingLimits: field =>
      entry
        ? getOpeningReadingLimits(field, entry.opening, evaluation)
        : field.limits,
    onChangeText(field, text, source) {
      if (entry) {
        changeOpening({texts: {...entry.draft.texts, [field.kind]: text}});
      } else {
        onChangeDraft(setRoomFieldText(draft, field, text, source));
      }
    },
  });

  function appendWall() {
    const nextDraft = addWall(draft);
    const fieldId = getFieldId('wallLength', nextDraft.walls.at(-1).id);
    onChangeDraft(nextDraft);
    sequence.activateField(fieldId);
    setAutoFocusFieldId(isConnected ? null : fieldId);
  }

  function selectOpening(openingId) {
    setAutoFocusFieldId(null);
    setSelectedOpeningId(openingId);
    sequence.armField(openingId && getFieldId('offset', openingId));
  }

  function addOpening(type) {
    const openingDraft = createOpeningDraft(type, evaluation);
    onChangeDraft(putOpeningDraft(draft, openingDraft));
    selectOpening(openingDraft.id);
  }

  function removeOpening() {
    onChangeDraft(removeOpeningDraft(draft, selectedOpeningId));
    selectOpening(null);
  }

  function chooseWall(wall) {
    if (entry) {
      changeOpening(moveOpeningDraft(entry, wall, evaluation));
      return;
    }
    // A derived wall has no field, so the parallel wall that determines it takes the focus.
    const lengthFields = evaluation.fields.filter(
      field => field.kind === 'wallLength',
    );
    const field = lengthFields[wall.index] ?? lengthFields[wall.index - 2];
    if (isConnected) {
      sequence.armField(field.id);
    } else {
      sequence.focusField(field.id);
    }
  }

  useBackButton(() => selectOpening(null), Boolean(entry));

  const panel = entry ? (
    <OpeningPanel
      key={selectedOpeningId}
      entry={entry}
      outline={evaluation.outline}
      sequence={sequence}
      onChange={changeOpening}
      onChooseWall={chooseWall}
      onRemove={removeOpening}
      onClose={() => selectOpening(null)}
    />
  ) : (
    <RoomPanel
      draft={draft}
      evaluation={evaluation}
      sequence={sequence}
      autoFocusFieldId={autoFocusFieldId}
      notice={notice}
      onChangeDraft={onChangeDraft}
      onAddWall={appendWall}
      onSelectOpening={selectOpening}
      onAddOpening={addOpening}
      onBack={onBack}
      onNext={onNext}
    />
  );
  const {kind, wallId} = sequence.activeField ?? {};

  return (
    <PanelLayout
      panel={panel}
      panelWidth={PANEL_WIDTH}
      sheetHeight={SHEET_HEIGHT}>
      <SketchView
        evaluation={evaluation}
        highlight={{kind, wallId, openingId: selectedOpeningId}}
        onPressWall={chooseWall}
        onPressOpening={selectOpening}
      />
    </PanelLayout>
  );
}
