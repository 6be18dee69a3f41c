import {useState} from 'react';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {Notice} from 'common/Notice/Notice';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {Text} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors} from 'theme';
import {ProductRow, SkippedRow} from './PreviewRow';
import {styles} from './styles';

const labels = strings.priceListImport.rows;
const OUTCOMES = ['added', 'updated', 'skipped'];

function summariseNotes({noteCounts, counts}) {
  return Object.entries(noteCounts)
    .filter(([, count]) => count > 0)
    .map(([note, count]) => labels.noteSummaries[note](count))
    .concat(counts.unchanged > 0 ? [labels.unchanged(counts.unchanged)] : [])
    .join(' ');
}

function ListNote({text}) {
  return (
    <Text
      variant="label"
      color="textSecondary"
      align="center"
      style={styles.listNote}>
      {text}
    </Text>
  );
}

/** The rows that will be added, updated or skipped, below `header`. */
export function PreviewList({preview, isLoading, header}) {
  const {isPhone} = useLayout();
  const {counts} = preview;
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const outcome =
    chosenOutcome ?? OUTCOMES.find(name => counts[name] > 0) ?? OUTCOMES[0];
  const rows = preview[outcome];
  const Row = outcome === 'skipped' ? SkippedRow : ProductRow;
  const noteSummary = summariseNotes(preview);

  return (
    <FlatList
      data={rows}
      keyExtractor={(row, index) => `${outcome}:${index}`}
      renderItem={({item}) => <Row row={item} />}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[styles.page, isPhone && styles.phonePage]}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {header}
          <View style={styles.section}>
            <View style={styles.headingRow}>
              <Text role="heading" variant="heading">
                {labels.title}
              </Text>
              {isLoading && <ActivityIndicator color={colors.primary} />}
            </View>
            <SegmentedControl
              options={OUTCOMES.map(value => ({
                value,
                label: labels.tabs[value](counts[value]),
              }))}
              value={outcome}
              onChange={setChosenOutcome}
            />
            {noteSummary !== '' && (
              <Notice tone="neutral" message={noteSummary} />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={<ListNote text={labels.empty[outcome]} />}
      ListFooterComponent={
        rows.length < counts[outcome] ? (
          <ListNote text={labels.truncated(rows.length, counts[outcome])} />
        ) : null
      }
    />
  );
}
