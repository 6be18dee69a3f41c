import Crosshair from 'lucide-react-native/icons/crosshair';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Divider} from 'common/Divider/Divider';
import {Notice} from 'common/Notice/Notice';
import {Panel} from 'common/Panel/Panel';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {applyChangesToDesign} from 'domain/design';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {getWallLabel} from 'domain/room/outline';
import {buildRoomChanges} from 'domain/room/roomEdit';
import strings from 'localization/en';
import {colors} from 'theme';
import {SketchView} from './SketchView';
import {StepButtons} from './StepButtons';
import {SummaryRow} from './SummaryRow';
import {getOpeningProblem, getOpeningTitle} from './fieldText';
import {PANEL_WIDTH, SHEET_HEIGHT, styles} from './styles';

const text = strings.roomWizard;

function countConflictingItems(design, evaluation) {
  if (!design || !evaluation.roomProperties) {
    return 0;
  }
  const nextDesign = applyChangesToDesign(
    design,
    buildRoomChanges({projectId: design.projectId, design, evaluation}),
  );
  return new Set(
    findDesignConflicts(nextDesign).flatMap(
      conflict => conflict.placementId ?? [],
    ),
  ).size;
}

function WallSummary({walls}) {
  return (
    <View style={styles.section}>
      {walls.map(({id, index, lengthMm, source}) => (
        <SummaryRow
          key={id}
          label={text.fieldLabels.wallLength(getWallLabel(index))}
          value={text.length(lengthMm)}>
          {source === 'rangefinder' && (
            <View accessible role="img" aria-label={text.measuredByLaser}>
              <Crosshair size={14} color={colors.textSecondary} />
            </View>
          )}
        </SummaryRow>
      ))}
      {walls
        .filter(wall => wall.angleDeg % 90 !== 0)
        .map(({id, index, angleDeg}) => (
          <SummaryRow
            key={id}
            label={text.cornerName(
              getWallLabel(index),
              getWallLabel((index + 1) % walls.length),
            )}
            value={text.angle(angleDeg)}
          />
        ))}
    </View>
  );
}

/** onBack is absent in a read-only project. */
export function ReviewStep({
  design,
  evaluation,
  finishLabel,
  onAddDoor,
  onBack,
  onFinish,
}) {
  const {outline, walls, openings, openingEntries, ceilingHeightMm} =
    evaluation;
  const conflictCount = useMemo(
    () => countConflictingItems(design, evaluation),
    [design, evaluation],
  );
  const hasDoor = openings.some(opening => opening.type === 'door');

  const panel = (
    <Panel
      title={text.reviewTitle}
      isFooterPinned
      footer={
        <StepButtons
          nextLabel={finishLabel}
          onBack={onBack}
          onNext={onFinish}
        />
      }>
      {!onBack && <Notice tone="neutral" message={text.readOnly} />}
      <Notice tone="success" message={text.closed(walls.length)} />
      {conflictCount > 0 && (
        <Notice tone="warning" message={text.itemConflicts(conflictCount)} />
      )}
      {openingEntries
        .filter(entry => entry.conflict)
        .map(entry => (
          <Notice
            key={entry.opening.id}
            tone="warning"
            message={`${getOpeningTitle(entry.opening, outline)}. ${getOpeningProblem(entry)}`}
          />
        ))}
      {!hasDoor && onBack && (
        <Notice
          tone="info"
          message={text.noDoor}
          actionLabel={text.addOpening.door}
          onAction={onAddDoor}
        />
      )}
      <View style={styles.section}>
        <SummaryRow label={text.floorArea} value={text.area(outline.areaMm2)} />
        <SummaryRow
          label={text.fieldLabels.ceilingHeight()}
          value={text.length(ceilingHeightMm)}
        />
      </View>
      <Divider />
      <WallSummary walls={walls} />
      {openings.length > 0 && <Divider />}
      <View style={styles.section}>
        {openings.map(opening => (
          <SummaryRow
            key={opening.id}
            label={getOpeningTitle(opening, outline)}
            value={text.openingSummary(opening)}
          />
        ))}
      </View>
    </Panel>
  );

  return (
    <PanelLayout
      panel={panel}
      panelWidth={PANEL_WIDTH}
      sheetHeight={SHEET_HEIGHT}>
      <SketchView evaluation={evaluation} />
    </PanelLayout>
  );
}
