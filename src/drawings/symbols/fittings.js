import {
  formatCentred,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
  formatSeries,
} from './paths';
import {
  TUBE_MM,
  drawMetal,
  formatHorizontalTube,
  formatVerticalTube,
} from './tubes';

const RADIATOR_BAR_PITCH_MM = 75;

function drawRailPlan({width, depth}) {
  return drawMetal(
    formatSeries(
      2,
      40,
      width - 40,
      x => formatCentred(x, 0, 44, 10) + formatVerticalTube(x, 0, depth),
    ),
    formatHorizontalTube(0, width, depth - TUBE_MM / 2),
  );
}

export const towelRadiator = {
  plan: ({width, depth}) => [
    ...drawRailPlan({width, depth: depth - 7}),
    ...drawMetal(
      formatSeries(2, 18, width - 18, x => formatEllipse(x, depth - 18, 18)),
    ),
  ],
  front: ({width, height}) => {
    const barCount = Math.max(2, Math.round(height / RADIATOR_BAR_PITCH_MM));
    const pitch = (height - 100) / (barCount - 1);
    // Every fifth bar is left out, for hanging towels.
    const bars = Array.from({length: barCount}, (_, index) =>
      index % 5 === 4
        ? ''
        : formatHorizontalTube(10, width - 10, 50 + index * pitch),
    );
    return drawMetal(
      ...bars,
      formatSeries(2, 16, width - 16, x =>
        formatVerticalTube(x, 0, height, 32),
      ),
    );
  },
  side: ({depth, height}) =>
    drawMetal(
      formatVerticalTube(depth - 16, 0, height, 32),
      formatSeries(2, height * 0.12, height * 0.88, y =>
        formatHorizontalTube(0, depth, y),
      ),
    ),
};

function drawPostSide({depth, height}) {
  return drawMetal(
    formatRectangle(0, 0, 10, height),
    formatHorizontalTube(0, depth, height / 2, height * 0.4),
    formatEllipse(depth - height * 0.3, height / 2, height * 0.3),
  );
}

export const towelRail = {
  plan: drawRailPlan,
  front: ({width, height}) =>
    drawMetal(
      formatHorizontalTube(0, width, height / 2, height / 2),
      formatSeries(2, 40, width - 40, x =>
        formatEllipse(x, height / 2, height / 2),
      ),
    ),
  side: drawPostSide,
};

export const robeHook = {
  plan: ({width, depth}) =>
    drawMetal(
      formatRectangle(0, 0, width, 10),
      formatVerticalTube(width / 2, 0, depth, width * 0.4),
      formatHorizontalTube(width * 0.2, width * 0.8, depth - 6, 12),
    ),
  front: ({width, height}) => [
    ...drawMetal(formatEllipse(width / 2, height / 2, width / 2, height / 2)),
    ['ceramic', formatEllipse(width / 2, height / 2, width / 4, height / 4)],
  ],
  side: drawPostSide,
};

export const toiletRollHolder = {
  plan: ({width, depth}) => [
    ...drawMetal(
      formatVerticalTube(8, 0, depth * 0.6, 16),
      formatHorizontalTube(0, width, depth * 0.54, 16),
    ),
    [
      'ceramic',
      formatRectangle(width * 0.2, depth * 0.08, width * 0.68, depth * 0.92, 4),
    ],
  ],
  front: ({width, height}) => [
    ...drawMetal(
      formatEllipse(14, height * 0.4, 14),
      formatHorizontalTube(0, width, height * 0.4, 16),
    ),
    ['ceramic', formatRectangle(width * 0.2, 0, width * 0.68, height, 4)],
  ],
  side: ({depth, height}) => [
    [
      'ceramic',
      formatEllipse(depth * 0.54, height / 2, depth * 0.46, height / 2),
    ],
    ...drawMetal(
      formatHorizontalTube(0, depth * 0.6, height * 0.45, 16),
      formatRectangle(0, height * 0.25, 8, height * 0.4),
    ),
  ],
};

function drawBasket(length, height) {
  return [
    ['overhead', formatInset(length, height, 0, [0, 0, 18, 18])],
    [
      'detail',
      formatSeries(Math.max(1, Math.round(length / 36)), 26, length - 26, x =>
        formatLine(x, 0, x, height),
      ),
    ],
    ...drawMetal(formatHorizontalTube(0, length, 5, 10)),
  ];
}

export const showerBasket = {
  plan: ({width, depth}) => drawBasket(width, depth),
  front: ({width, height}) => drawBasket(width, height),
  side: ({depth, height}) => drawBasket(depth, height),
};
