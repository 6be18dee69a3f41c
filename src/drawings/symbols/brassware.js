import {
  formatCentred,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
  formatSeries,
} from './paths';
import {drawMetal, formatHorizontalTube, formatVerticalTube} from './tubes';

export const basinMixer = {
  plan: ({width, depth}) =>
    drawMetal(
      formatEllipse(width / 2, width / 2, width / 2),
      formatVerticalTube(width / 2, 0, depth, width * 0.56),
    ),
  front: ({width, height}) =>
    drawMetal(
      formatCentred(width / 2, 20, width * 0.84, height - 20, 5),
      formatCentred(width / 2, 0, width * 0.5, 14, 5),
      formatRectangle(0, height - 8, width, 8),
    ),
  side: ({width, depth, height}) =>
    drawMetal(
      formatRectangle(0, 20, Math.min(width * 0.84, depth), height - 20, 5),
      formatHorizontalTube(0, depth * 0.62, 6, 12),
      formatHorizontalTube(0, depth, Math.min(56, height / 2), 26),
    ),
};

export const wallMixer = {
  plan: ({width, depth}) =>
    drawMetal(
      formatRectangle(0, 0, width, 14),
      formatVerticalTube(width * 0.28, 0, depth, 26),
      formatCentred(width * 0.76, 0, 42, depth * 0.38, 6),
    ),
  front: ({width, height}) => [
    ...drawMetal(formatInset(width, height, 0, height / 2)),
    [
      'ceramic',
      formatEllipse(width * 0.28, height / 2, height * 0.2) +
        formatEllipse(width * 0.76, height / 2, height * 0.3),
    ],
  ],
  side: ({depth, height}) =>
    drawMetal(
      formatRectangle(0, 0, 14, height),
      formatHorizontalTube(0, depth, height / 2, 26),
      formatVerticalTube(depth - 13, height * 0.4, height, 26),
    ),
};

export const bathFiller = {
  plan: ({width, depth}) =>
    drawMetal(
      formatHorizontalTube(0, width, 26, 30),
      formatSeries(2, 26, width - 26, x => formatEllipse(x, 26, 26)),
      formatVerticalTube(width / 2, 11, depth, 34),
    ),
  front: ({width, height}) =>
    drawMetal(
      formatSeries(
        2,
        26,
        width - 26,
        x =>
          formatCentred(x, height * 0.2, 36, height * 0.8, 4) +
          formatCentred(x, height * 0.12, 52, 14, 6),
      ),
      formatHorizontalTube(26, width - 26, height * 0.6, 30),
      formatVerticalTube(width / 2, 0, height * 0.7, 34),
    ),
  side: ({depth, height}) =>
    drawMetal(
      formatRectangle(0, 0, 44, height, [22, 0, 0, 0]),
      formatHorizontalTube(0, depth, 16, 32),
      formatCentred(depth - 16, 16, 32, 36),
    ),
};

const VALVE_MM = 46;

function drawShowerHeadPlan(x, y, radius) {
  return [
    ['overhead', formatEllipse(x, y, radius)],
    [
      'detail',
      formatSeries(9, 0, (16 * Math.PI) / 9, angle =>
        formatEllipse(
          x + radius * 0.6 * Math.cos(angle),
          y + radius * 0.6 * Math.sin(angle),
          radius * 0.04,
        ),
      ),
    ],
  ];
}

function formatHose(startX, startY, endX, endY, height) {
  return `M${startX} ${startY}C${startX + 20} ${height * 0.95} ${endX + 60} ${height * 0.8} ${endX} ${endY}`;
}

export const rainShower = {
  plan: ({width, depth}) => {
    const radius = Math.min(width, depth * 0.7) * 0.46;
    return [
      ...drawShowerHeadPlan(width / 2, depth - radius, radius),
      ...drawMetal(
        formatHorizontalTube(0, width, 45, VALVE_MM),
        formatVerticalTube(width / 2, 0, depth - radius),
      ),
    ];
  },
  front: ({width, height}) => [
    [
      'hose',
      formatHose(
        width * 0.74,
        height * 0.56,
        width * 0.66,
        height - VALVE_MM,
        height,
      ),
    ],
    ...drawMetal(
      formatVerticalTube(width / 2, 0, height - 10),
      formatHorizontalTube(width * 0.04, width * 0.96, 62, 18),
      formatHorizontalTube(0, width, height - VALVE_MM / 2, VALVE_MM),
      formatEllipse(width * 0.74, height * 0.4, width * 0.15),
      formatVerticalTube(width * 0.74, height * 0.4, height * 0.57),
      formatHorizontalTube(width / 2, width * 0.74, height * 0.52, 16),
    ),
  ],
  side: ({depth, height}) =>
    drawMetal(
      formatVerticalTube(45, 0, height - 10),
      formatHorizontalTube(34, depth * 0.7 + 11, 11),
      formatVerticalTube(depth * 0.7, 0, 62),
      formatHorizontalTube(depth * 0.4, depth, 62, 18),
      formatHorizontalTube(0, 45, height * 0.14),
      formatHorizontalTube(0, 80, height - VALVE_MM / 2, VALVE_MM),
    ),
};

export const riserRail = {
  plan: ({width, depth}) => [
    ...drawMetal(
      formatHorizontalTube(0, width, 40, VALVE_MM),
      formatVerticalTube(width / 2, 0, depth * 0.7),
    ),
    [
      'ceramic',
      formatEllipse(width / 2, depth * 0.72, width * 0.2, depth * 0.28),
    ],
  ],
  front: ({width, height}) => [
    [
      'hose',
      formatHose(
        width * 0.68,
        height * 0.26,
        width * 0.6,
        height - VALVE_MM,
        height,
      ),
    ],
    ...drawMetal(
      formatVerticalTube(width / 2, height * 0.05, height * 0.74),
      formatEllipse(width * 0.68, width * 0.2, width * 0.2),
      formatVerticalTube(width * 0.68, width * 0.2, height * 0.27),
      formatHorizontalTube(width * 0.44, width * 0.7, height * 0.21),
      formatHorizontalTube(0, width, height - VALVE_MM / 2, VALVE_MM),
    ),
  ],
  side: ({depth, height}) => [
    [
      'hose',
      formatHose(depth * 0.5, height * 0.26, 50, height - VALVE_MM, height),
    ],
    ...drawMetal(
      formatVerticalTube(45, height * 0.05, height * 0.74),
      formatSeries(2, height * 0.08, height * 0.71, y =>
        formatHorizontalTube(0, 50, y),
      ),
      `${formatLine(depth * 0.42, height * 0.26, depth * 0.68, 0, depth, height * 0.09, depth * 0.76, height * 0.11, depth * 0.56, height * 0.26)}Z`,
      formatHorizontalTube(0, 80, height - VALVE_MM / 2, VALVE_MM),
    ),
  ],
};
