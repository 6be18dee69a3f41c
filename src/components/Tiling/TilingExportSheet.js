import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {TitleBlock} from 'components/Elevations/ExportSheet';
import {KeyPlan} from 'components/Elevations/KeyPlan';
import {EXPORT_SIZES, exportStyles} from 'components/Elevations/exportStyles';
import {ProductPicture} from 'components/ProductCard/ProductPicture';
import {calculateConsumption} from 'domain/tiling/consumption';
import {
  getLayoutRegions,
  getNetArea,
  getSurfaceLayout,
} from 'domain/tiling/surfaceLayout';
import {getTileSize} from 'domain/tiling/tileProduct';
import {TilingDrawing} from 'drawings/tiling/TilingDrawing';
import {fitSheetViewport, getSheetMarks} from 'drawings/tiling/tilingSheet';
import strings from 'localization/en';
import {Legend} from './Legend';
import {quantityStyles as styles} from './quantityStyles';

const text = strings.tiling;

function TileSpecification({sheet, layout, regions}) {
  const [{product, pattern, areaIds}] = regions;
  const marks = getSheetMarks(sheet, areaIds[0]);
  const netAreaMm2 = [
    ...new Set(regions.flatMap(region => region.areaIds)),
  ].reduce((sum, areaId) => sum + getNetArea(layout, areaId), 0);
  const lines = [
    `${text.formatTileSize(getTileSize(product))} · ${text.formatAreaSpecification(text.layouts[pattern.layout], pattern.jointMm)}`,
    `${text.formatArea(netAreaMm2)} · ${text.formatPieceCounts(calculateConsumption(regions))}`,
    marks &&
      text.formatStart(
        Math.round(marks.start.x - marks.datum.x),
        Math.round(marks.start.y - marks.datum.y),
        sheet.wall,
      ),
  ].filter(Boolean);
  return (
    <View style={styles.productHeader}>
      <ProductPicture product={product} style={styles.productPicture} />
      <View style={styles.fill}>
        <Text weight="semiBold">
          {[product.code, product.name].filter(Boolean).join(' · ')}
        </Text>
        {lines.map(line => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Groups a layout's regions so that an obstacle's faces join the wall region whose tiles they take. */
function groupRegions(layout) {
  const groups = [];
  for (const region of getLayoutRegions(layout)) {
    const group = groups.find(([first]) =>
      first.areaIds.includes(region.areaIds[0]),
    );
    if (group) {
      group.push(region);
    } else {
      groups.push([region]);
    }
  }
  return groups;
}

/** The shared image of a surface: its drawing and what a tiler needs, without prices. */
export function TilingExportSheet({
  sheet,
  editor: {design, surfaceId, wall, area, product},
}) {
  const layout = getSurfaceLayout(design, surfaceId);
  const size = EXPORT_SIZES.elevation;
  return (
    <>
      <View style={exportStyles.body}>
        <TilingDrawing
          sheet={sheet}
          viewport={fitSheetViewport(sheet, size)}
          {...size}
          areaId={area.id}
        />
        <View style={exportStyles.sideColumn}>
          <KeyPlan
            design={design}
            wallId={wall?.id}
            {...EXPORT_SIZES.keyPlan}
          />
          {groupRegions(layout).map(regions => (
            <TileSpecification
              key={regions[0].id}
              sheet={sheet}
              layout={layout}
              regions={regions}
            />
          ))}
          <Legend product={product} />
        </View>
      </View>
      <TitleBlock
        projectId={design.projectId}
        title={text.formatSurface(wall)}
        subtitle={text.tilingPlan}
      />
    </>
  );
}
