import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import {ListRow} from 'common/ListRow/ListRow';
import {Dialog} from 'common/Modal/Dialog';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectChecklistSteps} from 'store/guidance/selectors';
import {colors, sizes, spacing} from 'theme';

const labels = strings.guidance;

const ROUTE_NAME_BY_STEP_ID = {
  fixtures: ROUTES.PLANNER,
  conflicts: ROUTES.PLANNER,
  floor: ROUTES.TILING,
  walls: ROUTES.TILING,
  image: ROUTES.ROOM_VIEW,
  prices: ROUTES.QUOTE,
  quote: ROUTES.QUOTE,
};

function StepRow({step, isNext, onPress}) {
  const {title, detail} = labels.steps[step.id];
  const Icon = step.isDone ? CircleCheck : Circle;
  return (
    <ListRow
      aria-label={step.isDone ? `${title}, ${labels.done}` : title}
      title={title}
      subtitle={step.isDone ? null : detail}
      color={step.isDone ? 'textSecondary' : 'text'}
      leading={
        <Icon
          size={sizes.icon}
          color={step.isDone ? colors.success : colors.textSecondary}
        />
      }
      trailing={isNext ? <Badge tone="info" label={labels.next} /> : undefined}
      onPress={onPress}
    />
  );
}

/** Shows how many steps the project still lacks, and lists them on a tap. */
export function ChecklistButton({projectId, onOpenView}) {
  const {hasSidePanel} = useLayout();
  const steps = useSelector(state => selectChecklistSteps(state, projectId));
  const [isListVisible, setIsListVisible] = useState(false);
  const remainingSteps = steps.filter(step => !step.isDone);
  const isComplete = remainingSteps.length === 0;
  const label = isComplete
    ? labels.allDone
    : labels.remaining(remainingSteps.length);
  const color = isComplete ? 'success' : 'textSecondary';

  function openStep(step) {
    setIsListVisible(false);
    onOpenView(ROUTE_NAME_BY_STEP_ID[step.id]);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsListVisible(true)}
        style={styles.button}>
        <ListChecks size={18} color={colors[color]} />
        {(hasSidePanel || !isComplete) && (
          <Text variant="caption" color={color}>
            {hasSidePanel ? label : remainingSteps.length}
          </Text>
        )}
      </Touchable>
      <Dialog
        isVisible={isListVisible}
        title={isComplete ? labels.allDone : labels.title}
        onClose={() => setIsListVisible(false)}>
        <View style={styles.steps}>
          {steps.map(step => (
            <StepRow
              key={step.id}
              step={step}
              isNext={step === remainingSteps[0]}
              onPress={() => openStep(step)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
  },
  steps: {gap: spacing.sm},
});
