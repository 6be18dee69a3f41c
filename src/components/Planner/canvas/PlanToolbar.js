import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Palette from 'lucide-react-native/icons/palette';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import strings from 'localization/en';
import {styles} from './styles';

/** Stands in for the overview panel in a window that is too narrow to show it beside the plan. */
export function PlanToolbar({issues, onOpenOverview, onChooseLook}) {
  const issueCount = issues.conflicts.length + issues.warnings.length;
  return (
    <View style={styles.toolbar}>
      <Chip
        icon={issueCount > 0 ? TriangleAlert : ClipboardCheck}
        label={
          issueCount > 0
            ? strings.planner.overview.formatIssueCount(issueCount)
            : strings.planner.overview.title
        }
        onPress={onOpenOverview}
      />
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
