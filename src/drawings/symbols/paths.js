/** SVG path data for symbols, in mm with y down. */

/** `radii` is one radius or [topLeft, topRight, bottomRight, bottomLeft]; all shrink to fit. */
export function formatRectangle(x, y, width, height, radii = 0) {
  if (width <= 0 || height <= 0) {
    return '';
  }
  const requested = Array.isArray(radii) ? radii : [radii, radii, radii, radii];
  const fitFactor = Math.min(
    1,
    ...requested.map(
      (radius, index) =>
        (index % 2 === 0 ? width : height) /
        (radius + requested[(index + 1) % 4]),
    ),
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = requested.map(
    radius => radius * fitFactor,
  );
  const formatArc = (radius, signX, signY) =>
    radius > 0
      ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`
      : '';
  return (
    `M${x + topLeft} ${y}H${x + width - topRight}${formatArc(topRight, 1, 1)}` +
    `V${y + height - bottomRight}${formatArc(bottomRight, -1, 1)}` +
    `H${x + bottomLeft}${formatArc(bottomLeft, -1, -1)}` +
    `V${y + topLeft}${formatArc(topLeft, 1, -1)}Z`
  );
}

/** A rectangle `margin` inside a width × height box at the origin. */
export function formatInset(width, height, margin, radii = 0) {
  return formatRectangle(
    margin,
    margin,
    width - 2 * margin,
    height - 2 * margin,
    radii,
  );
}

/** A rectangle centred on centreX. */
export function formatCentred(centreX, y, width, height, radii = 0) {
  return formatRectangle(centreX - width / 2, y, width, height, radii);
}

export function formatEllipse(centreX, centreY, radiusX, radiusY = radiusX) {
  if (radiusX <= 0 || radiusY <= 0) {
    return '';
  }
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${centreX - radiusX} ${centreY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** A polyline through x1, y1, x2, y2, … */
export function formatLine(...coordinates) {
  return `M${coordinates.join(' ')}`;
}

/** A bowl in elevation, whose sides curve in by leftInset and rightInset towards its base. */
export function formatBowl(
  x,
  y,
  width,
  height,
  leftInset,
  rightInset = leftInset,
) {
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x} ${y}H${right}Q${right - rightInset * 0.1} ${bottom} ${right - rightInset} ${bottom}` +
    `H${x + leftInset}Q${x + leftInset * 0.1} ${bottom} ${x} ${y}Z`
  );
}

/** Parallel 45° lines, `spacing` apart along x, that fill the bounds. */
export function formatHatch({minX, minY, maxX, maxY}, spacing) {
  let path = '';
  for (
    let sum = (Math.floor((minX + minY) / spacing) + 1) * spacing;
    sum < maxX + maxY;
    sum += spacing
  ) {
    const startX = Math.max(minX, sum - maxY);
    const endX = Math.min(maxX, sum - minY);
    path += formatLine(
      ...[startX, sum - startX, endX, sum - endX].map(value =>
        value.toFixed(1),
      ),
    );
  }
  return path;
}

/** Joins formatPart(position) for `count` positions from start to end inclusive. */
export function formatSeries(count, start, end, formatPart) {
  return Array.from({length: count}, (_, index) =>
    formatPart(
      count === 1
        ? (start + end) / 2
        : start + ((end - start) * index) / (count - 1),
    ),
  ).join('');
}
