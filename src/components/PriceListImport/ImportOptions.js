import {View} from 'react-native';
import {Divider} from 'common/Divider/Divider';
import {Notice} from 'common/Notice/Notice';
import {NumberInput} from 'common/NumberField/NumberInput';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {SelectField} from 'common/SelectField/SelectField';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import {TextField} from 'common/TextField/TextField';
import {CATEGORIES} from 'domain/catalogue/shapes';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import {useCurrency} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {SupplierSuggestions} from '../Catalogue/SupplierSuggestions';
import {hasSupplierColumn, parsePercentages} from './importRequest';
import {styles} from './styles';

const labels = strings.priceListImport.options;
const MIN_HEADER_ROW_CHOICE_COUNT = 30;
const MAX_UNKNOWN_CATEGORY_COUNT = 30;

const buildOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({value, label}));

const CATEGORY_OPTIONS = [
  {value: '', label: labels.chooseCategory},
  ...CATEGORIES.map(value => ({value, label: strings.categories[value]})),
];

/** The open questions, and the answered ones so that an answer can be changed. */
function Questions({questions, choices, onChange}) {
  return Object.entries(strings.priceListImport.questions).map(
    ([option, {label, ask, answers}]) => {
      const question = questions.find(candidate => candidate.option === option);
      return (
        Boolean(question ?? choices[option]) && (
          <View key={option} style={styles.question}>
            {question && <Notice tone="warning" message={ask(question)} />}
            <SegmentedControl
              label={label}
              options={buildOptions(answers)}
              value={choices[option]}
              onChange={value => onChange({[option]: value})}
            />
          </View>
        )
      );
    },
  );
}

function PriceOptions({options, onChange}) {
  const {markup, tax} = parsePercentages(options);
  return (
    <>
      <SegmentedControl
        label={labels.priceKind}
        options={buildOptions(labels.priceKinds)}
        value={options.priceKind}
        onChange={priceKind => onChange({priceKind})}
      />
      {options.priceKind === 'cost' && (
        <NumberInput
          isDecimal
          unit="%"
          label={labels.markup}
          hint={labels.markupHint}
          error={markup.errorMessage}
          value={options.markupText}
          onChangeText={markupText => onChange({markupText})}
        />
      )}
      <SwitchRow
        label={labels.pricesIncludeTax}
        value={options.pricesIncludeTax}
        onChange={pricesIncludeTax => onChange({pricesIncludeTax})}
      />
      {options.pricesIncludeTax && (
        <NumberInput
          isDecimal
          unit="%"
          label={labels.taxRate}
          hint={labels.taxHint}
          error={tax.errorMessage}
          value={options.taxRateText}
          onChangeText={taxRateText => onChange({taxRateText})}
        />
      )}
    </>
  );
}

function LayoutOptions({sheetNames, options, onChange}) {
  const rowCount = Math.max(
    MIN_HEADER_ROW_CHOICE_COUNT,
    options.headerRowNumber,
  );
  const rowOptions = Array.from({length: rowCount + 1}, (_, value) => ({
    value,
    label: labels.formatHeaderRow(value),
  }));
  // An undefined option is left out of the request, so the server detects it again.
  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={labels.sheet}
          options={sheetNames.map(value => ({value, label: value}))}
          value={options.sheetName}
          onChange={sheetName =>
            onChange({
              sheetName,
              headerRowNumber: undefined,
              columns: undefined,
            })
          }
        />
      )}
      <SelectField
        label={labels.headerRow}
        options={rowOptions}
        value={options.headerRowNumber}
        onChange={headerRowNumber =>
          onChange({headerRowNumber, columns: undefined})
        }
      />
    </>
  );
}

function UnknownCategories({
  unknownCategories,
  categoriesByLabel = {},
  onChange,
}) {
  const answeredLabels = Object.keys(categoriesByLabel);
  const openLabels = unknownCategories
    .slice(0, MAX_UNKNOWN_CATEGORY_COUNT)
    .map(({label}) => label);
  const fileLabels = [...new Set([...answeredLabels, ...openLabels])].sort();

  function selectCategory(fileLabel, category) {
    const entries = Object.entries({
      ...categoriesByLabel,
      [fileLabel]: category,
    });
    onChange({
      categoriesByLabel: Object.fromEntries(
        entries.filter(([, value]) => value),
      ),
    });
  }

  return (
    fileLabels.length > 0 && (
      <>
        <Divider />
        <Text weight="medium">{labels.unknownCategories}</Text>
        {fileLabels.map(fileLabel => (
          <SelectField
            key={fileLabel}
            label={fileLabel}
            options={CATEGORY_OPTIONS}
            value={
              answeredLabels.includes(fileLabel)
                ? categoriesByLabel[fileLabel]
                : ''
            }
            onChange={category => selectCategory(fileLabel, category)}
          />
        ))}
      </>
    )
  );
}

/** `options` are those in effect, and `choices` those that the user has set. `onChange` sets some. */
export function ImportOptions({preview, options, choices, onChange}) {
  const currency = useCurrency();
  const {fileCurrency} = preview;
  return (
    <>
      <Questions
        questions={preview.questions}
        choices={choices}
        onChange={onChange}
      />
      {Boolean(fileCurrency) && fileCurrency !== currency && (
        <Notice
          tone="warning"
          message={labels.currencyMismatch(fileCurrency, currency)}
        />
      )}
      <TextField
        label={labels.supplier}
        hint={
          hasSupplierColumn(options)
            ? labels.supplierFallbackHint
            : labels.supplierRequiredHint
        }
        maxLength={MAX_LENGTHS.product.supplier}
        autoCapitalize="words"
        autoCorrect={false}
        value={options.supplier}
        onChangeText={supplier => onChange({supplier})}
      />
      <SupplierSuggestions
        text={options.supplier}
        onSelect={supplier => onChange({supplier})}
      />
      <PriceOptions options={options} onChange={onChange} />
      <UnknownCategories
        unknownCategories={preview.unknownCategories}
        categoriesByLabel={choices.categoriesByLabel}
        onChange={onChange}
      />
      <Divider />
      <LayoutOptions
        sheetNames={preview.sheetNames}
        options={options}
        onChange={onChange}
      />
    </>
  );
}
