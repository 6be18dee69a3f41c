import {useSelector} from 'react-redux';
import {Card} from 'common/Card/Card';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectQuoteDocument} from 'store/pricing/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {TableHeader} from '../Parts/TableHeader';
import {TableRow} from '../Parts/TableRow';
import {AddLineButtons} from './AddLineButtons';
import {buildColumns} from './columns';
import {styles} from './styles';
import {useLineEditor} from './useLineEditor';

const labels = strings.quote;
const DESIGN_COLUMNS = buildColumns(labels.designLines);
// The second table continues the first, so it does not repeat the other titles.
const ADDITIONAL_COLUMNS = DESIGN_COLUMNS.map(column => ({
  ...column,
  title: column.field === 'description' ? labels.additionalLines : '',
}));

export function CustomerQuote({projectId}) {
  const {lines, currency} = useSelector(state =>
    selectQuoteDocument(state, projectId),
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const formatPrice = useFormatMoney(currency);
  const {addLine, editLine, editPrice, dialog} = useLineEditor(projectId);
  const designLines = lines.filter(line => line.kind === 'design');
  const additionalLines = lines.filter(line => line.kind === 'additional');

  function getEditProps(line) {
    const unpricedProps = line.unitPrice === null && {
      unpricedAction: labels.setPrice,
    };
    if (line.kind === 'additional') {
      return {
        ...unpricedProps,
        pressHint: labels.editLineHint,
        onPress: () => editLine(line),
      };
    }
    return unpricedProps && {...unpricedProps, onPress: () => editPrice(line)};
  }

  function renderRows(rowLines, columns) {
    return rowLines.map((line, index) => (
      <TableRow
        key={index}
        columns={columns}
        line={line}
        formatPrice={formatPrice}
        {...(!isReadOnly && getEditProps(line))}
      />
    ));
  }

  return (
    <>
      <Card isPadded={false} role="table" aria-label={labels.designLines}>
        <TableHeader columns={DESIGN_COLUMNS} />
        {renderRows(designLines, DESIGN_COLUMNS)}
        {designLines.length === 0 && (
          <Text variant="label" color="textSecondary" style={styles.tableNote}>
            {labels.noDesignLines}
          </Text>
        )}
      </Card>
      {(!isReadOnly || additionalLines.length > 0) && (
        <Card isPadded={false} role="table" aria-label={labels.additionalLines}>
          <TableHeader columns={ADDITIONAL_COLUMNS} />
          {renderRows(additionalLines, ADDITIONAL_COLUMNS)}
          {!isReadOnly && (
            <AddLineButtons projectId={projectId} onAddLine={addLine} />
          )}
        </Card>
      )}
      {dialog}
    </>
  );
}
