import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Modal/Dialog';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectDesign} from 'store/design/selectors';
import {
  selectOrderProblems,
  selectTotalWithoutShortfalls,
} from 'store/pricing/selectors';
import {describeConflict} from './describeConflict';
import {styles} from './styles';
import {useLineEditor} from './useLineEditor';
import {useQuoteEditing} from './useQuoteEditing';

const labels = strings.quote.checks;

function ProblemList({projectId, problems, onOpenView}) {
  const design = useSelector(state => selectDesign(state, projectId));
  const {applyChanges} = useQuoteEditing(projectId);
  const {editPrice, dialog} = useLineEditor(projectId);
  const {conflicts, shortfalls, unpricedLines, count} = problems;

  function getConflictRemedy({type, placementId}) {
    return type === 'opening'
      ? {
          actionLabel: labels.fixRoom,
          onAction: () => onOpenView(ROUTES.ROOM_WIZARD),
        }
      : {
          actionLabel: labels.fixOnPlan,
          onAction: () => onOpenView(ROUTES.PLANNER, {placementId}),
        };
  }

  return (
    <View style={styles.notices}>
      {conflicts.map((conflict, index) => (
        <Notice
          key={index}
          tone="error"
          message={describeConflict(design, conflict)}
          {...getConflictRemedy(conflict)}
        />
      ))}
      {shortfalls.map(shortfall => (
        <Notice
          key={shortfall.productId}
          tone="warning"
          message={labels.shortfall(shortfall)}
          actionLabel={labels.raiseWaste(shortfall.wastePct)}
          onAction={() => applyChanges(shortfall.changes)}
        />
      ))}
      {unpricedLines.map((line, index) => (
        <Notice
          key={index}
          tone="warning"
          message={labels.unpriced(line.description)}
          actionLabel={strings.quote.setPrice}
          onAction={() => editPrice(line)}
        />
      ))}
      {count === 0 && <Notice tone="success" message={labels.allClear} />}
      {dialog}
    </View>
  );
}

function ShortfallActions({projectId, shortfalls, onFinalise}) {
  const total = useSelector(state =>
    selectTotalWithoutShortfalls(state, projectId),
  );
  const formatPrice = useFormatMoney();
  const {applyChanges} = useQuoteEditing(projectId);

  function addTilesAndFinalise() {
    if (applyChanges(shortfalls.flatMap(({changes}) => changes))) {
      onFinalise();
    }
  }

  return (
    <>
      <Text variant="label" color="textSecondary" align="center">
        {labels.totalWithTiles(formatPrice(total))}
      </Text>
      <Button
        label={labels.addTilesAndFinalise}
        onPress={addTilesAndFinalise}
      />
      <Button
        variant="secondary"
        label={labels.finaliseAsItIs}
        onPress={onFinalise}
      />
    </>
  );
}

function FinaliseActions({projectId, problems, onFinalise}) {
  const {conflicts, shortfalls, unpricedLines} = problems;
  if (conflicts.length > 0) {
    return (
      <Text variant="label" color="textSecondary" align="center">
        {labels.blocked}
      </Text>
    );
  }
  if (shortfalls.length > 0) {
    return (
      <ShortfallActions
        projectId={projectId}
        shortfalls={shortfalls}
        onFinalise={onFinalise}
      />
    );
  }
  return unpricedLines.length > 0 ? (
    <Button
      variant="secondary"
      label={labels.finaliseUnpriced}
      onPress={onFinalise}
    />
  ) : (
    <Button label={labels.finalise} onPress={onFinalise} />
  );
}

/**
 * Lists what would make the order wrong, each with its remedy. With
 * `onFinalise`, it also offers to finalise unless there is a conflict.
 */
export function OrderCheckDialog({projectId, onFinalise, onOpenView, onClose}) {
  const problems = useSelector(state => selectOrderProblems(state, projectId));
  return (
    <Dialog
      isVisible
      title={labels.title}
      width={520}
      onClose={onClose}
      footer={
        onFinalise && (
          <FinaliseActions
            projectId={projectId}
            problems={problems}
            onFinalise={onFinalise}
          />
        )
      }>
      <ProblemList
        projectId={projectId}
        problems={problems}
        onOpenView={onOpenView}
      />
    </Dialog>
  );
}
