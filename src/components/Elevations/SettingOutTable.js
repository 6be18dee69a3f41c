import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {getTileAppearance} from 'domain/tiling/appearance';
import strings from 'localization/en';
import {styles} from './styles';

const text = strings.elevations;

function Cells({values, ...textProps}) {
  return (
    <View style={styles.cells}>
      {values.map((value, index) => (
        <Text
          key={index}
          numberOfLines={1}
          align="right"
          {...textProps}
          style={styles.fill}>
          {value}
        </Text>
      ))}
    </View>
  );
}

function ItemRow({entry, isSelected, onSelect}) {
  const {item, number, leftMm, centreMm, hasConflict} = entry;
  const name = item.product?.name ?? text.obstacle;
  return (
    <Touchable
      aria-label={text.describeEntry({
        name,
        leftMm,
        centreMm,
        bottomMm: item.bottomMm,
        topMm: item.topMm,
      })}
      aria-selected={isSelected}
      onPress={() => onSelect?.(isSelected ? null : item.id)}
      style={[styles.itemRow, isSelected && styles.selectedItemRow]}>
      <View style={styles.titleRow}>
        <View style={[styles.marker, isSelected && styles.selectedMarker]}>
          <Text
            variant="caption"
            weight="semiBold"
            color="onPrimary"
            maxFontSizeMultiplier={1}>
            {number}
          </Text>
        </View>
        <Text variant="label" numberOfLines={1} style={styles.fill}>
          {name}
        </Text>
      </View>
      <Cells
        variant="label"
        weight="medium"
        values={[leftMm, centreMm, item.bottomMm, item.topMm]}
      />
      {hasConflict && (
        <Text variant="caption" color="error">
          {text.doesNotFit}
        </Text>
      )}
    </Touchable>
  );
}

function TileZoneRow({zone: {product, bounds}}) {
  return (
    <View style={styles.titleRow}>
      <View
        style={[
          styles.swatch,
          {backgroundColor: getTileAppearance(product).colour},
        ]}
      />
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={1}>
          {product.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {text.tileZoneRange(bounds)}
        </Text>
      </View>
    </View>
  );
}

/** The positions of a wall's items and tile zones, as figures. */
export function SettingOutTable({
  elevation: {schedule, tileZones},
  selectedItemId,
  onSelectItem,
}) {
  return (
    <View style={styles.table}>
      <View>
        <Text role="heading" weight="semiBold">
          {text.scheduleTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {schedule.length > 0 ? text.scheduleSubtitle : text.emptyWall}
        </Text>
      </View>
      {schedule.length > 0 && (
        <View>
          <View style={styles.columnHeadings}>
            <Cells
              variant="caption"
              color="textSecondary"
              values={Object.values(text.columns)}
            />
          </View>
          {schedule.map(entry => (
            <ItemRow
              key={entry.item.id}
              entry={entry}
              isSelected={entry.item.id === selectedItemId}
              onSelect={onSelectItem}
            />
          ))}
        </View>
      )}
      {tileZones.map(zone => (
        <TileZoneRow key={zone.id} zone={zone} />
      ))}
      {schedule.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {text.datumNote}
        </Text>
      )}
    </View>
  );
}
