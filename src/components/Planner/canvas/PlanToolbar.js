import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Palette from 'lucide-react-native/icons/palette';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import {IconButton} from 'common/IconButton/IconButton';
import strings from 'localization/en';
import {styles} from './styles';

/** Opens the overview panel where it is not permanent. `isFloating` reduces it to one button over the plan. */
export function PlanToolbar({
  issues,
  isFloating,
  onOpenOverview,
  onChooseLook,
}) {
  const issueCount = issues.conflicts.length + issues.warnings.length;
  const overviewProps = {
    icon: issueCount > 0 ? TriangleAlert : ClipboardCheck,
    label:
      issueCount > 0
        ? strings.planner.overview.formatIssueCount(issueCount)
        : strings.planner.overview.title,
    onPress: onOpenOverview,
  };
  if (isFloating) {
    return (
      <IconButton {...overviewProps} isOutlined style={styles.floatingButton} />
    );
  }
  return (
    <View style={styles.toolbar}>
      <Chip {...overviewProps} />
      {onChooseLook && (
        <Chip
          icon={Palette}
          label={strings.planner.chooseLook}
          onPress={onChooseLook}
        />
      )}
    </View>
  );
}
