import List from 'lucide-react-native/icons/list';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import {sumDecimals} from 'domain/pricing/money';
import {sortLines} from 'domain/pricing/sortLines';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {selectPartLines, selectQuoteTotals} from 'store/pricing/selectors';
import {selectProjectStatus} from 'store/records/selectors';
import {ProjectShell} from '../ProjectShell/ProjectShell';
import {COLUMNS} from './columns';
import {styles} from './styles';
import {SortableTableHeader} from './TableHeader';
import {TableFooter, TableRow} from './TableRow';

const PART_COLUMNS = [
  COLUMNS.code,
  COLUMNS.description,
  COLUMNS.quantity,
  COLUMNS.unit,
  COLUMNS.unitPrice,
  COLUMNS.lineTotal,
];

function PartsTable({lines, currency}) {
  const formatPrice = useFormatMoney(currency);
  const [sort, setSort] = useState(null);

  function handleSort(field) {
    setSort({field, isDescending: sort?.field === field && !sort.isDescending});
  }

  return (
    <Card isPadded={false} role="table" aria-label={strings.parts.title}>
      <SortableTableHeader
        columns={PART_COLUMNS}
        sort={sort}
        onSort={handleSort}
      />
      {(sort ? sortLines(lines, sort) : lines).map(line => (
        <TableRow
          key={line.productId}
          columns={PART_COLUMNS}
          line={line}
          formatPrice={formatPrice}
        />
      ))}
      <TableFooter
        label={strings.parts.subtotal(lines.length)}
        value={formatPrice(sumDecimals(lines.map(line => line.lineTotal)))}
      />
    </Card>
  );
}

function PartsContent({projectId}) {
  const {isPhone} = useLayout();
  const switchView = useSwitchView();
  const lines = useSelector(state => selectPartLines(state, projectId));
  const {currency} = useSelector(state => selectQuoteTotals(state, projectId));
  const status = useSelector(state => selectProjectStatus(state, projectId));
  const unpricedCount = lines.filter(line => line.unitPrice === null).length;

  if (lines.length === 0) {
    return (
      <EmptyState
        icon={List}
        title={strings.parts.emptyTitle}
        message={strings.parts.emptyMessage}>
        <Button
          label={strings.parts.openPlan}
          onPress={() => switchView(ROUTES.PLANNER, {projectId})}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={[styles.page, isPhone && styles.phonePage]}>
      <View>
        <Text role="heading" variant="heading">
          {strings.parts.title}
        </Text>
        <Text variant="label" color="textSecondary">
          {status === 'draft'
            ? strings.parts.subtitle
            : strings.parts.issuedSubtitle}
        </Text>
      </View>
      {unpricedCount > 0 && (
        <Notice
          tone="warning"
          message={strings.parts.unpricedNotice(unpricedCount)}
          actionLabel={strings.parts.setPrices}
          onAction={() => switchView(ROUTES.QUOTE, {projectId})}
        />
      )}
      <PartsTable lines={lines} currency={currency} />
    </ScrollView>
  );
}

export function PartsScreen({route}) {
  const {projectId} = route.params;
  return (
    <ProjectShell projectId={projectId}>
      <PartsContent projectId={projectId} />
    </ProjectShell>
  );
}
