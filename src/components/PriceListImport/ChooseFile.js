import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {ScrollView, View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {colors, sizes} from 'theme';
import {describeImportError} from './describeImportError';
import {styles} from './styles';

const labels = strings.priceListImport;
const STEP_ICONS = [Columns3, ListChecks, RefreshCw];

function Step({icon: Icon, title, message}) {
  return (
    <Card style={styles.step}>
      <Icon size={sizes.icon} color={colors.primary} />
      <Text weight="medium">{title}</Text>
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

/** The first step. `error` is why the previous file was refused; `onRetry` tries that file again. */
export function ChooseFile({error, disabled, onChooseFile, onRetry}) {
  return (
    <ScrollView contentContainerStyle={styles.startPage}>
      <EmptyState
        icon={FileSpreadsheet}
        title={labels.start.title}
        message={labels.start.message}
        style={styles.startHeading}>
        <Button
          icon={FileUp}
          label={labels.chooseFile}
          disabled={disabled}
          onPress={onChooseFile}
        />
      </EmptyState>
      {error && (
        <Notice
          tone="error"
          message={describeImportError(error)}
          actionLabel={onRetry ? strings.common.tryAgain : null}
          onAction={onRetry}
        />
      )}
      <View style={styles.steps}>
        {labels.start.steps.map((step, index) => (
          <Step key={step.title} {...step} icon={STEP_ICONS[index]} />
        ))}
      </View>
    </ScrollView>
  );
}
