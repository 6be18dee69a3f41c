import {
  formatCentred,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
  formatSeries,
} from './paths';

const FRONT_THICKNESS_MM = 20;
const PLINTH_HEIGHT_MM = 90;

/** Doors or drawers in a grid, each with a handle. */
function drawFronts({width, top, bottom, columnCount, rowCount, hasDrawers}) {
  const columnWidth = width / columnCount;
  const rowHeight = (bottom - top) / rowCount;
  const formatGrid = formatCell =>
    formatSeries(columnCount, columnWidth / 2, width - columnWidth / 2, x =>
      formatSeries(rowCount, top + rowHeight / 2, bottom - rowHeight / 2, y =>
        formatCell(x, y),
      ),
    );
  const formatDoorHandle = (x, y) =>
    formatCentred(
      x + (x > width / 2 ? -1 : 1) * columnWidth * 0.36,
      y - rowHeight * 0.1,
      12,
      rowHeight * 0.2,
      6,
    );
  const formatDrawerHandle = (x, y) =>
    formatCentred(x, y - rowHeight * 0.3, columnWidth * 0.36, 12, 6);
  return [
    [
      'body',
      formatGrid((x, y) =>
        formatCentred(x, y - rowHeight / 2, columnWidth, rowHeight),
      ),
    ],
    ['handle', formatGrid(hasDrawers ? formatDrawerHandle : formatDoorHandle)],
  ];
}

function drawBasinTop(width, depth, basinCount) {
  const bowlWidth = (width / basinCount) * 0.74;
  const formatPerBasin = formatPart =>
    formatSeries(
      basinCount,
      width / basinCount / 2,
      width - width / basinCount / 2,
      formatPart,
    );
  return [
    ['ceramic', formatInset(width, depth, 0, 4)],
    [
      'bowl',
      formatPerBasin(x =>
        formatCentred(x, depth * 0.26, bowlWidth, depth * 0.6, depth * 0.16),
      ),
    ],
    ['detail', formatPerBasin(x => formatEllipse(x, depth * 0.53, 19))],
  ];
}

function createCabinet({
  columnCount = 1,
  rowCount = 1,
  hasDrawers = false,
  hasPlinth = false,
  hasTop = true,
  basinCount = 0,
}) {
  const getBottom = height =>
    height - (hasPlinth ? Math.min(PLINTH_HEIGHT_MM, height / 4) : 0);
  const getTop = height =>
    hasTop ? Math.min(basinCount > 0 ? 40 : 22, height / 4) : 0;
  const drawTop = (length, height) => [
    basinCount > 0 ? 'ceramic' : 'body',
    formatRectangle(0, 0, length, getTop(height), 3),
  ];
  return {
    plan: ({width, depth}) => [
      ['body', formatInset(width, depth, 0, 4)],
      ...(basinCount > 0
        ? drawBasinTop(width, depth, basinCount)
        : [
            [
              'detail',
              formatLine(
                0,
                depth - FRONT_THICKNESS_MM,
                width,
                depth - FRONT_THICKNESS_MM,
              ),
            ],
          ]),
      // The drawing convention for a cupboard that is cut by the plan.
      ...(hasTop
        ? []
        : [
            [
              'detail',
              formatLine(0, 0, width, depth - FRONT_THICKNESS_MM) +
                formatLine(width, 0, 0, depth - FRONT_THICKNESS_MM),
            ],
          ]),
    ],
    front: ({width, height}) => [
      ['body', formatInset(width, height, 0)],
      ...drawFronts({
        width,
        top: getTop(height),
        bottom: getBottom(height),
        columnCount,
        rowCount,
        hasDrawers,
      }),
      drawTop(width, height),
    ],
    side: ({depth, height}) => [
      ['body', formatRectangle(0, 0, depth * 0.86, height)],
      ['body', formatRectangle(0, 0, depth, getBottom(height))],
      [
        'detail',
        formatLine(
          depth - FRONT_THICKNESS_MM,
          0,
          depth - FRONT_THICKNESS_MM,
          getBottom(height),
        ),
      ],
      drawTop(depth, height),
    ],
  };
}

export const worktopVanity = createCabinet({rowCount: 2, hasDrawers: true});
export const wideWorktopVanity = createCabinet({
  columnCount: 2,
  rowCount: 2,
  hasDrawers: true,
});
export const basinVanity = createCabinet({
  columnCount: 2,
  hasPlinth: true,
  basinCount: 1,
});
export const cloakroomVanity = createCabinet({basinCount: 1});
export const doubleVanity = createCabinet({
  columnCount: 2,
  rowCount: 2,
  hasDrawers: true,
  basinCount: 2,
});
export const tallCabinet = createCabinet({rowCount: 2, hasTop: false});
export const baseCabinet = createCabinet({hasPlinth: true});
export const wallCabinet = createCabinet({hasTop: false});

export const wcUnit = {
  ...baseCabinet,
  front: ({width, height}) => [
    ['body', formatInset(width, height, 0)],
    [
      'detail',
      formatLine(0, 22, width, 22) +
        formatLine(0, height * 0.42, width, height * 0.42),
    ],
    [
      'ceramic',
      formatCentred(width / 2, height * 0.14, width * 0.36, height * 0.13, 8),
    ],
    [
      'detail',
      formatLine(width * 0.54, height * 0.14, width * 0.54, height * 0.27),
    ],
  ],
};

export const shelf = {
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, [0, 0, 12, 12])],
  ],
  front: ({width, height}) => [['body', formatInset(width, height, 0, 4)]],
  side: ({depth, height}) => [
    ['body', formatInset(depth, height, 0, [0, 6, 6, 0])],
  ],
};

function drawMirror(width, height, outline) {
  const size = Math.min(width, height) * 0.2;
  const [x, y] = [width * 0.24, height * 0.4];
  return [
    ['mirror', outline],
    [
      'detail',
      formatLine(x, y, x + size, y - size) +
        formatLine(
          x + size * 0.3,
          y + size * 0.25,
          x + size * 0.9,
          y - size * 0.35,
        ),
    ],
  ];
}

export const rectangularMirror = {
  plan: ({width, depth}) => [['mirror', formatInset(width, depth, 0)]],
  front: ({width, height}) =>
    drawMirror(width, height, formatInset(width, height, 0, 24)),
  side: ({depth, height}) => [['mirror', formatInset(depth, height, 0)]],
};

export const roundMirror = {
  ...rectangularMirror,
  front: ({width, height}) =>
    drawMirror(
      width,
      height,
      formatEllipse(width / 2, height / 2, width / 2, height / 2),
    ),
};

export const mirrorCabinet = {
  plan: ({width, depth}) => [
    ['overhead', formatInset(width, depth, 0)],
    ['mirror', formatRectangle(0, depth * 0.84, width, depth * 0.16)],
  ],
  front: ({width, height}) => [
    ...drawMirror(width, height, formatInset(width, height, 0)),
    ['detail', formatLine(width / 2, 0, width / 2, height)],
  ],
  side: ({depth, height}) => [
    ['ceramic', formatInset(depth, height, 0)],
    ['mirror', formatRectangle(depth * 0.84, 0, depth * 0.16, height)],
  ],
};
