import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {ScrollView, View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization/en';
import {colors} from 'theme';
import {getCellStyle} from './columns';
import {styles} from './styles';
import {useIsTableStacked} from './useIsTableStacked';

/** The column titles. A stacked table shows only the description's. */
export function TableHeader({columns}) {
  const isStacked = useIsTableStacked();
  const visibleColumns = isStacked
    ? columns.filter(({width}) => !width)
    : columns;
  return (
    <View style={styles.header}>
      {visibleColumns.map(column => (
        <View key={column.field} style={[styles.cell, getCellStyle(column)]}>
          <Text variant="caption" color="textSecondary">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getSortState(column, sort) {
  if (sort?.field !== column.field) {
    return {isSorted: false};
  }
  const {ascending, descending} = strings.parts.sortDirections;
  return sort.isDescending
    ? {isSorted: true, Icon: ArrowDown, directionText: descending}
    : {isSorted: true, Icon: ArrowUp, directionText: ascending};
}

function SortButton({column, sort, onSort, isChip}) {
  const {isSorted, Icon, directionText} = getSortState(column, sort);
  const buttonProps = {
    'aria-label': strings.parts.sortBy(column.title),
    'aria-valuetext': directionText,
    onPress: () => onSort(column.field),
  };
  if (isChip) {
    return (
      <Chip
        {...buttonProps}
        label={column.title}
        icon={Icon}
        isSelected={isSorted}
      />
    );
  }
  return (
    <Touchable
      {...buttonProps}
      style={[styles.cell, styles.sortButton, getCellStyle(column)]}>
      <Text
        variant="caption"
        weight={isSorted ? 'semiBold' : 'regular'}
        color={isSorted ? 'text' : 'textSecondary'}>
        {column.title}
      </Text>
      {Icon && <Icon size={14} color={colors.text} />}
    </Touchable>
  );
}

/** Column titles that call `onSort(field)`. `sort` is {field, isDescending} or null. */
export function SortableTableHeader({columns, sort, onSort}) {
  const isStacked = useIsTableStacked();
  const buttons = columns.map(column => (
    <SortButton
      key={column.field}
      column={column}
      sort={sort}
      onSort={onSort}
      isChip={isStacked}
    />
  ));
  return isStacked ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.sortChips}>
      {buttons}
    </ScrollView>
  ) : (
    <View style={styles.header}>{buttons}</View>
  );
}
