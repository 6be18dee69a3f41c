import {
  formatCentred,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
  formatSeries,
} from './paths';

const TUBE_MM = 22;
const RADIATOR_BAR_PITCH_MM = 75;

function drawMetal(...paths) {
  return [['metal', paths.join('')]];
}

function formatHorizontalTube(startX, endX, centreY, diameter = TUBE_MM) {
  return formatRectangle(
    startX,
    centreY - diameter / 2,
    endX - startX,
    diameter,
    diameter / 2,
  );
}

function formatVerticalTube(centreX, startY, endY, diameter = TUBE_MM) {
  return formatCentred(centreX, startY, diameter, endY - startY, diameter / 2);
}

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
