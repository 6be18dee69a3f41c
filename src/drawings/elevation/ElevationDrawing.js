import {useMemo} from 'react';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {DimensionLines} from 'drawings/common/DimensionLine';
import {LABEL_FONT_SIZE} from 'drawings/common/labelLayout';
import {formatPolylinePath} from 'drawings/common/viewport';
import strings from 'localization/en';
import {colors, fonts} from 'theme';
import {ItemMarkers} from './ItemMarkers';
import {WallSurface} from './WallSurface';
import {FRAME_WIDTH_PX, layOutElevation} from './elevationLayout';
import {toElevationPoint, toScreenRectangle} from './elevationViewport';

const CENTRE_LINE_OVERRUN_PX = 10;
const LEVEL_LABEL_OFFSET_PX = FRAME_WIDTH_PX + 17;

/** One dash-dot line for each centre, from the top of its highest item down to the row that dimensions it. */
function CentreLines({schedule, viewport, bottomY}) {
  const topMmByCentre = new Map();
  for (const {centreMm, item} of schedule.filter(
    entry => entry.hasCentreLine,
  )) {
    topMmByCentre.set(
      centreMm,
      Math.max(item.topMm, topMmByCentre.get(centreMm) ?? 0),
    );
  }
  return [...topMmByCentre].map(([centreMm, topMm]) => {
    const {x, y} = toElevationPoint(viewport, centreMm, topMm);
    const path = [
      {x, y: y - CENTRE_LINE_OVERRUN_PX},
      {x, y: viewport.offsetY},
    ];
    const extension = [
      {x, y: bottomY - CENTRE_LINE_OVERRUN_PX},
      {x, y: bottomY + 5},
    ];
    return (
      <Path
        key={centreMm}
        d={[path, extension].map(formatPolylinePath).join('')}
        stroke={colors.primary}
        strokeWidth={1.25}
        strokeDasharray="15 3 2 3"
      />
    );
  });
}

function Level({level: {heightMm, start, end, labelY}}) {
  const labelX = end.x + LEVEL_LABEL_OFFSET_PX;
  const leader = [
    end,
    {x: end.x + FRAME_WIDTH_PX + 4, y: end.y},
    {x: labelX - 3, y: labelY},
  ];
  return (
    <G fill="none">
      <Path
        d={formatPolylinePath([start, end])}
        stroke={colors.textSecondary}
        strokeWidth={0.75}
        strokeDasharray="2 4"
      />
      <Path d={formatPolylinePath(leader)} stroke={colors.textSecondary} />
      <Text
        x={labelX}
        y={labelY + LABEL_FONT_SIZE * 0.36}
        fontFamily={fonts.medium}
        fontSize={LABEL_FONT_SIZE}
        fill={colors.textSecondary}>
        {String(heightMm)}
      </Text>
    </G>
  );
}

/** Outlines an item and dimensions it directly from the left corner and the floor. */
function SelectedItem({
  entry: {item, bounds, leftMm, centreMm, hasCentreLine},
  viewport,
}) {
  const offsetMm = hasCentreLine ? centreMm : leftMm;
  const middleMm = (item.bottomMm + item.topMm) / 2;
  const heightMm = item.bottomMm || item.topMm;
  const dimensions = [
    {
      start: toElevationPoint(viewport, 0, middleMm),
      end: toElevationPoint(viewport, offsetMm, middleMm),
      label: offsetMm,
    },
    {
      start: toElevationPoint(viewport, centreMm, 0),
      end: toElevationPoint(viewport, centreMm, heightMm),
      label: heightMm,
    },
  ];
  return (
    <G>
      <Rect
        {...toScreenRectangle(viewport, bounds)}
        fill="none"
        stroke={colors.selection}
        strokeWidth={2.5}
      />
      <DimensionLines
        dimensions={dimensions
          .filter(({label}) => label > 0)
          .map(dimension => ({...dimension, variant: 'selected'}))}
      />
    </G>
  );
}

/** A dimensioned drawing of the result of getWallElevation. It is fitted unless a viewport is given. */
export function ElevationDrawing({
  design,
  elevation,
  width,
  height,
  viewport: requestedViewport,
  selectedItemId = null,
}) {
  const {viewport, rows, levels, dimensions} = useMemo(
    () => layOutElevation(elevation, {width, height}, requestedViewport),
    [elevation, width, height, requestedViewport],
  );
  const {schedule, wall} = elevation;
  const selectedEntry = schedule.find(
    entry => entry.item.id === selectedItemId,
  );
  const centresRow = rows.find(row => row.name === 'centres');
  const captionX = toElevationPoint(viewport, wall.lengthMm, 0).x + 10;

  return (
    <Svg width={width} height={height}>
      <WallSurface design={design} elevation={elevation} viewport={viewport} />
      {levels.map(level => (
        <Level key={level.heightMm} level={level} />
      ))}
      <DimensionLines dimensions={dimensions} />
      {centresRow && (
        <CentreLines
          schedule={schedule}
          viewport={viewport}
          bottomY={centresRow.y}
        />
      )}
      {rows.length > 1 &&
        rows.map(({name, y}) => (
          <Text
            key={name}
            x={captionX}
            y={y + 4}
            fontFamily={fonts.regular}
            fontSize={12}
            fill={name === 'centres' ? colors.primary : colors.textSecondary}>
            {strings.elevations.chainNames[name]}
          </Text>
        ))}
      {schedule
        .filter(entry => entry.hasConflict)
        .map(({item, bounds}) => (
          <Rect
            key={item.id}
            {...toScreenRectangle(viewport, bounds)}
            fill="none"
            stroke={colors.error}
            strokeWidth={2.5}
          />
        ))}
      {selectedEntry ? (
        <SelectedItem entry={selectedEntry} viewport={viewport} />
      ) : (
        <ItemMarkers schedule={schedule} viewport={viewport} />
      )}
    </Svg>
  );
}
