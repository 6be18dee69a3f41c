const MAXIMUM_TILE_THICKNESS_MM = 30;

// The conventional order is first, and wins a tie.
const AXIS_ORDERS = [
  ['width', 'depth', 'height'],
  ['width', 'height', 'depth'],
  ['height', 'width', 'depth'],
  ['height', 'depth', 'width'],
  ['depth', 'width', 'height'],
  ['depth', 'height', 'width'],
];

/**
 * Assigns measurements to axes. Suppliers write unlabelled sizes in any order
 * (a radiator as height x width, a bath as length x width), so those take the
 * axes that best fit the proportions of `shape`. A single number is the width.
 *
 * @returns {{width?: number, depth?: number, height?: number}} In millimetres.
 */
export function assignFixtureAxes(measurements, shape) {
  const dimensions = {};
  const lengthsMm = [];
  for (const {axis, lengthMm} of measurements) {
    if (axis) {
      dimensions[axis] = lengthMm;
    } else {
      lengthsMm.push(lengthMm);
    }
  }

  const orders = AXIS_ORDERS.map(order =>
    order.filter(axis => !dimensions[axis]).slice(0, lengthsMm.length),
  );
  let [bestOrder] = orders;
  if (shape && lengthsMm.length > 1) {
    const shapeSize = {
      width: shape.widthMm,
      depth: shape.depthMm,
      height: shape.heightMm,
    };
    const squaredErrors = orders.map(order =>
      order.reduce(
        (sum, axis, index) =>
          sum + Math.log(lengthsMm[index] / shapeSize[axis]) ** 2,
        0,
      ),
    );
    bestOrder = orders[squaredErrors.indexOf(Math.min(...squaredErrors))];
  }
  bestOrder.forEach((axis, index) => {
    dimensions[axis] = lengthsMm[index];
  });
  return dimensions;
}

/** A tile's width and height are its face, in the written order, and its depth is its thickness. */
export function assignTileAxes(measurements) {
  const lengthsMm = measurements.map(({lengthMm}) => lengthMm);
  const smallestMm = Math.min(...lengthsMm);
  const hasThickness =
    lengthsMm.length > 2 ||
    (smallestMm <= MAXIMUM_TILE_THICKNESS_MM &&
      measurements.some(({axis}) => axis === 'depth'));
  const [width, height] = hasThickness
    ? lengthsMm.toSpliced(lengthsMm.indexOf(smallestMm), 1)
    : lengthsMm;
  return {
    ...(height && {width, height}),
    ...(hasThickness && {depth: smallestMm}),
  };
}
