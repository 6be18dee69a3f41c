import {FlatList, View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Notice} from 'common/Notice/Notice';
import {SelectField} from 'common/SelectField/SelectField';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {assignColumn} from './importRequest';
import {styles} from './styles';

const labels = strings.priceListImport.columns;
const SAMPLE_COUNT = 3;

const FIELD_OPTIONS = [
  {value: '', label: labels.ignore},
  ...Object.entries(labels.fields).map(([value, label]) => ({value, label})),
];

function FileColumn({
  fileColumn: {index, heading, samples},
  columns,
  onChange,
}) {
  const field =
    Object.keys(columns).find(name => columns[name] === index) ?? '';
  return (
    <View style={styles.fileColumn}>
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

/** The file's columns side by side, each with the field that it is read as and its first cells. */
export function ColumnMapping({preview, columns, onChange}) {
  const question = preview.questions.find(({option}) => option === 'columns');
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
      <Card isPadded={false}>
        <FlatList
          horizontal
          data={preview.fileColumns}
          keyExtractor={({index}) => String(index)}
          renderItem={({item}) => (
            <FileColumn
              fileColumn={item}
              columns={columns}
              onChange={onChange}
            />
          )}
          contentContainerStyle={styles.fileColumns}
        />
      </Card>
    </View>
  );
}
