import {getQuadrantRadius} from 'domain/placement/items';
import {formatEllipse, formatInset, formatLine, formatRectangle} from './paths';

const GLASS_MM = 22;
const PROFILE_MM = 28;

/** The waste is at fractions [x, y] of the tray, with fall lines running to it. */
function createTray({waste, isQuadrant = false}) {
  return {
    plan: ({width, depth}) => {
      const rim = 40;
      const radius = isQuadrant
        ? getQuadrantRadius({widthMm: width, depthMm: depth})
        : 14;
      const [wasteX, wasteY] = [width * waste[0], depth * waste[1]];
      const frontInset =
        rim + 8 + Math.max(0, radius - rim) * (1 - Math.SQRT1_2);
      const corners = [
        [rim + 8, rim + 8],
        [width - rim - 8, rim + 8],
        [width - frontInset, depth - frontInset],
        [rim + 8, depth - rim - 8],
      ];
      return [
        ['body', formatInset(width, depth, 0, [14, 14, radius, 14])],
        [
          'bowl',
          formatInset(width, depth, rim, [
            28,
            28,
            Math.max(28, radius - rim),
            28,
          ]),
        ],
        [
          'faint',
          corners.map(corner => formatLine(...corner, wasteX, wasteY)).join(''),
        ],
        [
          'bowl',
          formatEllipse(wasteX, wasteY, 52) + formatEllipse(wasteX, wasteY, 34),
        ],
      ];
    },
    front: ({width, height}) => [
      ['body', formatInset(width, height, 0, [10, 10, 0, 0])],
    ],
    side: ({depth, height}) => [
      ['body', formatInset(depth, height, 0, [10, 10, 0, 0])],
    ],
  };
}

export const squareTray = createTray({waste: [0.24, 0.24]});
export const rectangularTray = createTray({waste: [0.5, 0.22]});
export const quadrantTray = createTray({waste: [0.26, 0.26], isQuadrant: true});

export const walkInTray = {
  ...squareTray,
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, 10)],
    ['bowl', formatInset(width, depth, 25, 10)],
    [
      'faint',
      formatLine(width - 25, 25, 150, depth * 0.2) +
        formatLine(width - 25, depth - 25, 150, depth * 0.8),
    ],
    ['bowl', formatRectangle(90, depth * 0.2, 60, depth * 0.6, 10)],
  ],
};

function formatGlint(length, height) {
  const [x, y, size] = [
    length * 0.2,
    height * 0.2,
    Math.min(length, height) * 0.2,
  ];
  return (
    formatLine(x, y, x + size, y - size) +
    formatLine(x + size * 0.25, y + size * 0.3, x + size * 0.9, y - size * 0.35)
  );
}

/** A pane with its wall profile at the left, and with stiles and handles at fractions of its length. */
function drawPane(length, height, {stiles = [], handles = [], radii = 0} = {}) {
  return [
    ['glass', formatInset(length, height, 0, radii)],
    ['faint', formatGlint(length, height)],
    [
      'detail',
      stiles
        .map(ratio => formatLine(length * ratio, 0, length * ratio, height))
        .join(''),
    ],
    [
      'metal',
      formatRectangle(0, 0, Math.min(PROFILE_MM, length), height) +
        handles
          .map(ratio =>
            formatRectangle(
              length * ratio - 10,
              height * 0.42,
              20,
              height * 0.14,
              10,
            ),
          )
          .join(''),
    ],
  ];
}

function drawFramedPane(length, height, options) {
  return [
    ...drawPane(length, height, options),
    ['metal', formatRectangle(0, 0, length, PROFILE_MM)],
  ];
}

function createEnclosure({isQuadrant = false, stiles, handles}) {
  return {
    plan: ({width, depth}) => {
      const radius = isQuadrant
        ? getQuadrantRadius({widthMm: width, depthMm: depth})
        : GLASS_MM;
      const innerRadius = radius - GLASS_MM;
      const glass =
        `M${width} 0V${depth - radius}A${radius} ${radius} 0 0 1 ${width - radius} ${depth}H0v${-GLASS_MM}` +
        `H${width - radius}A${innerRadius} ${innerRadius} 0 0 0 ${width - GLASS_MM} ${depth - radius}V0Z`;
      const handleInset = radius * (1 - Math.SQRT1_2) + GLASS_MM * 1.3;
      const handle = isQuadrant
        ? formatEllipse(width - handleInset, depth - handleInset, 16)
        : formatEllipse(width * handles[0], depth - GLASS_MM * 1.7, 16);
      return [
        ['pane', glass],
        [
          'metal',
          formatRectangle(width - 34, 0, 34, 44) +
            formatRectangle(0, depth - 34, 44, 34) +
            handle,
        ],
      ];
    },
    front: ({width, height}) =>
      drawFramedPane(width, height, {stiles, handles}),
    side: ({depth, height}) =>
      drawFramedPane(depth, height, isQuadrant ? {stiles, handles} : {}),
  };
}

export const hingedEnclosure = createEnclosure({
  stiles: [0.22],
  handles: [0.88],
});
export const slidingEnclosure = createEnclosure({
  stiles: [0.48, 0.52],
  handles: [0.9],
});
export const quadrantEnclosure = createEnclosure({
  isQuadrant: true,
  stiles: [0.4, 0.82],
  handles: [0.77, 0.87],
});

function createGlassPanel(cornerRatio) {
  return {
    plan: ({width, depth}) => [
      ['pane', formatRectangle(0, depth * 0.15, width, depth * 0.7)],
      ['metal', formatRectangle(0, 0, Math.min(44, width), depth)],
    ],
    front: ({width, height}) =>
      drawPane(width, height, {radii: [0, width * cornerRatio, 0, 0]}),
    side: ({depth, height}) => [['pane', formatInset(depth, height, 0)]],
  };
}

export const walkInPanel = createGlassPanel(0);
export const bathScreen = createGlassPanel(0.25);
