import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {ListRow} from 'common/ListRow/ListRow';
import {Notice} from 'common/Notice/Notice';
import {Panel} from 'common/Panel/Panel';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {IssueList} from './IssueList';
import {PartsSummary} from './PartsSummary';
import {styles} from './styles';

const text = strings.planner.overview;

const STEP_ROUTES = {tile: ROUTES.TILING, present: ROUTES.ROOM_VIEW};

function getNextStep({items, tileAreas}, {conflicts}) {
  if (conflicts.length > 0) {
    return 'resolve';
  }
  if (!items.some(item => item.product)) {
    return 'furnish';
  }
  return tileAreas.length === 0 ? 'tile' : 'present';
}

function NextStepCard({step, onOpenView}) {
  const {title, message, action} = text.steps[step];
  return (
    <View style={styles.stepCard}>
      <Text variant="caption" weight="medium" color="primary">
        {text.nextStep}
      </Text>
      <Text weight="semiBold">{title}</Text>
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
      {action && (
        <Button
          variant="secondary"
          label={action}
          onPress={() => onOpenView(STEP_ROUTES[step])}
          style={styles.stepAction}
        />
      )}
    </View>
  );
}

/** The panel while nothing is selected: the next step, the design check and the running parts list. */
export function OverviewPanel({
  design,
  issues,
  edits,
  isReadOnly,
  isSharing,
  onSelect,
  onShare,
  onClose,
}) {
  const navigation = useNavigation();
  const switchView = useSwitchView();
  const {projectId, items, outline} = design;
  const hasItems = items.length > 0;
  const hasIssues = issues.conflicts.length + issues.warnings.length > 0;
  // A panel that was opened to check the issues has room only for them.
  const hasNextStep = !isReadOnly && !(onClose && hasIssues);
  const openView = routeName => switchView(routeName, {projectId});

  return (
    <Panel
      title={text.title}
      subtitle={text.formatRoom(outline.areaMm2, items.length)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={Share}
          label={text.share}
          isLoading={isSharing}
          onPress={onShare}
        />
      }>
      {hasNextStep && (
        <NextStepCard
          step={getNextStep(design, issues)}
          onOpenView={openView}
        />
      )}
      {(hasItems || hasIssues) && (
        <View style={styles.section}>
          <Text role="heading" weight="semiBold">
            {text.designCheck}
          </Text>
          {hasIssues ? (
            <IssueList
              design={design}
              issues={issues}
              edits={edits}
              isReadOnly={isReadOnly}
              onSelect={onSelect}
            />
          ) : (
            <Notice tone="success" message={text.noIssues} />
          )}
        </View>
      )}
      {!isReadOnly && (
        <View style={styles.section}>
          {hasItems && (
            <ListRow
              icon={Sparkles}
              title={strings.planner.suggestLayout}
              aria-label={strings.planner.suggestLayout}
              subtitle={strings.planner.suggestLayoutDetail}
              onPress={() =>
                navigation.navigate(ROUTES.SUGGESTIONS, {projectId})
              }
            />
          )}
          <ListRow
            icon={Palette}
            title={strings.planner.chooseLook}
            aria-label={strings.planner.chooseLook}
            subtitle={strings.planner.chooseLookDetail}
            onPress={() => navigation.navigate(ROUTES.LOOKS, {projectId})}
          />
        </View>
      )}
      <PartsSummary
        design={design}
        onSelect={onSelect}
        onOpenTiling={() => openView(ROUTES.TILING)}
      />
    </Panel>
  );
}
