import {
  formatBowl,
  formatCentred,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
} from './paths';

const WASTE_RADIUS_MM = 19;
const BOWL_HEIGHT_MM = 170;

function drawBasinPlan({width, depth}, radiusRatio) {
  const rim = Math.min(30, depth * 0.1);
  const deck = depth * 0.24;
  const radius = depth * radiusRatio;
  return [
    ['body', formatInset(width, depth, 0, [12, 12, radius, radius])],
    [
      'bowl',
      formatRectangle(
        rim,
        deck,
        width - 2 * rim,
        depth - deck - rim,
        [0.45, 0.45, 0.88, 0.88].map(ratio => radius * ratio),
      ),
    ],
    ['detail', formatEllipse(width / 2, depth * 0.53, WASTE_RADIUS_MM)],
  ];
}

function drawBasinElevation(length, height, backInset, frontInset) {
  return [
    ['body', formatBowl(0, 0, length, height, backInset, frontInset)],
    ['detail', formatLine(2, height * 0.18, length - 2, height * 0.18)],
  ];
}

function createWallBasin(radiusRatio) {
  return {
    plan: size => drawBasinPlan(size, radiusRatio),
    front: ({width, height}) =>
      drawBasinElevation(
        width,
        height,
        width * radiusRatio * 0.7,
        width * radiusRatio * 0.7,
      ),
    side: ({depth, height}) =>
      drawBasinElevation(depth, height, 0, depth * 0.35),
  };
}

export const wallHungBasin = createWallBasin(0.26);
export const cloakroomBasin = createWallBasin(0.2);

const pedestalBowl = createWallBasin(0.5);

function drawPedestalBasin(view, size, pedestalX, pedestalWidth) {
  const bowlHeight = Math.min(BOWL_HEIGHT_MM, size.height / 2);
  return [
    [
      'body',
      formatCentred(
        pedestalX,
        bowlHeight / 2,
        pedestalWidth,
        size.height - bowlHeight / 2,
        6,
      ),
    ],
    ...pedestalBowl[view]({...size, height: bowlHeight}),
  ];
}

export const pedestalBasin = {
  plan: pedestalBowl.plan,
  front: size =>
    drawPedestalBasin('front', size, size.width / 2, size.width * 0.32),
  side: size =>
    drawPedestalBasin('side', size, size.depth * 0.34, size.depth * 0.42),
};

export const countertopBasin = {
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, depth * 0.42)],
    ['bowl', formatInset(width, depth, 24, depth * 0.35)],
    ['detail', formatEllipse(width / 2, depth / 2, WASTE_RADIUS_MM)],
  ],
  front: ({width, height}) => [
    ['body', formatBowl(0, 0, width, height, width * 0.22)],
  ],
  side: ({depth, height}) => [
    ['body', formatBowl(0, 0, depth, height, depth * 0.28)],
  ],
};

const SEAT_HEIGHT_MM = 420;
const SEAT_THICKNESS_MM = 40;

/** A pan that runs from the wall, with its seat starting at seatY. */
function drawPanPlan(width, depth, panWidth, seatY) {
  const seatLength = depth - seatY;
  return [
    [
      'body',
      formatCentred(width / 2, 0, panWidth, depth, [
        6,
        6,
        panWidth / 2,
        panWidth / 2,
      ]),
    ],
    [
      'detail',
      formatLine((width - panWidth) / 2, seatY, (width + panWidth) / 2, seatY),
    ],
    [
      'bowl',
      formatEllipse(
        width / 2,
        seatY + seatLength / 2,
        panWidth * 0.33,
        seatLength * 0.37,
      ),
    ],
  ];
}

function drawPanFront(width, top, height, panWidth, isWallHung) {
  const bodyTop = top + SEAT_THICKNESS_MM;
  return [
    [
      'body',
      formatBowl(
        (width - panWidth) / 2,
        bodyTop,
        panWidth,
        height - bodyTop,
        panWidth * (isWallHung ? 0.34 : 0.18),
      ),
    ],
    [
      'body',
      formatCentred(
        width / 2,
        top,
        panWidth,
        SEAT_THICKNESS_MM,
        [18, 18, 4, 4],
      ),
    ],
  ];
}

function drawPanSide(depth, top, height, seatX, isWallHung) {
  const bodyTop = top + SEAT_THICKNESS_MM;
  return [
    [
      'body',
      formatBowl(
        0,
        bodyTop,
        depth,
        height - bodyTop,
        0,
        depth * (isWallHung ? 0.62 : 0.24),
      ),
    ],
    [
      'body',
      formatRectangle(
        seatX,
        top,
        depth - seatX,
        SEAT_THICKNESS_MM,
        [8, 22, 4, 4],
      ),
    ],
  ];
}

function createPan(isWallHung) {
  return {
    plan: ({width, depth}) => drawPanPlan(width, depth, width, depth * 0.17),
    front: ({width, height}) =>
      drawPanFront(width, 0, height, width, isWallHung),
    side: ({depth, height}) =>
      drawPanSide(depth, 0, height, depth * 0.15, isWallHung),
  };
}

export const backToWallWc = createPan(false);
export const wallHungWc = createPan(true);

function getSeatTop(height) {
  return Math.max(height - SEAT_HEIGHT_MM, height * 0.3);
}

function drawCistern(length, height) {
  return [
    [
      'body',
      formatRectangle(0, 0, length, getSeatTop(height) + SEAT_THICKNESS_MM, 16),
    ],
    ['detail', formatLine(0, 36, length, 36)],
  ];
}

export const closeCoupledWc = {
  plan: ({width, depth}) => [
    ...drawPanPlan(width, depth, width * 0.92, depth * 0.33),
    ['body', formatRectangle(0, 0, width, depth * 0.27, [8, 8, 30, 30])],
    ['detail', formatEllipse(width / 2, depth * 0.135, 24)],
  ],
  front: ({width, height}) => [
    ...drawCistern(width, height),
    ...drawPanFront(width, getSeatTop(height), height, width * 0.92, false),
  ],
  side: ({depth, height}) => [
    ...drawCistern(depth * 0.27, height),
    ...drawPanSide(depth, getSeatTop(height), height, depth * 0.31, false),
  ],
};
