import {useState} from 'react';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {Notice} from 'common/Notice/Notice';
import {SelectField} from 'common/SelectField/SelectField';
import {Text} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {assignColumn} from './importRequest';
import {styles} from './styles';

const labels = strings.priceListImport.columns;
const SAMPLE_COUNT = 2;
const COLLAPSED_COLUMN_COUNT = 10;

const FIELD_OPTIONS = [
  {value: '', label: labels.ignore},
  ...Object.entries(labels.fields).map(([value, label]) => ({value, label})),
];

function FileColumn({
  fileColumn: {index, heading, samples},
  columns,
  onChange,
}) {
  const {isPhone} = useLayout();
  const field =
    Object.keys(columns).find(name => columns[name] === index) ?? '';
  return (
    <View style={[styles.fileColumn, isPhone && styles.phoneFileColumn]}>
      <SelectField
        label={heading || labels.unnamed(index + 1)}
        options={FIELD_OPTIONS}
        value={field}
        onChange={nextField =>
          onChange(assignColumn(columns, index, nextField || null))
        }
      />
      {samples.slice(0, SAMPLE_COUNT).map((sample, sampleIndex) => (
        <Text
          key={sampleIndex}
          variant="caption"
          color={field ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.sample}>
          {sample}
        </Text>
      ))}
    </View>
  );
}

/** The file's columns, each with the field that it is read as and its first cells. */
export function ColumnMapping({preview, columns, onChange}) {
  const question = preview.questions.find(({option}) => option === 'columns');
  const [isExpanded, setIsExpanded] = useState(false);
  const mappedIndexes = Object.values(columns);
  const visibleColumns = preview.fileColumns.filter(
    ({index}) =>
      isExpanded ||
      index < COLLAPSED_COLUMN_COUNT ||
      mappedIndexes.includes(index),
  );
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {labels.title}
        </Text>
        <Text variant="label" color="textSecondary">
          {labels.subtitle}
        </Text>
      </View>
      {question && (
        <Notice
          tone="warning"
          message={labels.missing(question.missingFields)}
        />
      )}
      <Card style={styles.fileColumns}>
        {visibleColumns.map(fileColumn => (
          <FileColumn
            key={fileColumn.index}
            fileColumn={fileColumn}
            columns={columns}
            onChange={onChange}
          />
        ))}
      </Card>
      {visibleColumns.length < preview.fileColumns.length && (
        <Button
          variant="secondary"
          label={labels.showAll(preview.fileColumns.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
