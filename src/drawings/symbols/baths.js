import {
  formatBowl,
  formatEllipse,
  formatInset,
  formatLine,
  formatRectangle,
} from './paths';

const BATH_RIM_MM = 65;
const BATH_LIP_MM = 40;
const WASTE_RADIUS_MM = 26;

function drawBathPanel(length, height) {
  return [
    ['body', formatRectangle(10, 0, length - 20, height)],
    [
      'body',
      formatRectangle(
        0,
        0,
        length,
        Math.min(BATH_LIP_MM, height),
        [10, 10, 4, 4],
      ),
    ],
    ['detail', formatLine(10, height * 0.86, length - 10, height * 0.86)],
  ];
}

const PANELLED_BATH = {
  front: ({width, height}) => drawBathPanel(width, height),
  side: ({depth, height}) => drawBathPanel(depth, height),
};

export const singleEndedBath = {
  ...PANELLED_BATH,
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, 12)],
    [
      'bowl',
      formatRectangle(
        BATH_RIM_MM + 30,
        BATH_RIM_MM,
        width - 2 * BATH_RIM_MM - 30,
        depth - 2 * BATH_RIM_MM,
        [0.22, 0.38, 0.38, 0.22].map(ratio => depth * ratio),
      ),
    ],
    ['detail', formatEllipse(width * 0.18, depth / 2, WASTE_RADIUS_MM)],
  ],
};

export const doubleEndedBath = {
  ...PANELLED_BATH,
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, 12)],
    [
      'bowl',
      formatRectangle(
        BATH_RIM_MM,
        BATH_RIM_MM + 30,
        width - 2 * BATH_RIM_MM,
        depth - 2 * BATH_RIM_MM - 30,
        depth * 0.35,
      ),
    ],
    ['detail', formatEllipse(width / 2, depth / 2 + 15, WASTE_RADIUS_MM)],
  ],
};

/** An outline `margin` inside a bath that keeps its full depth only at the showering end. */
function formatShowerBath(width, depth, margin, radius) {
  const [right, wide, narrow] = [
    width - margin,
    depth - margin,
    depth * 0.82 - margin,
  ];
  return (
    `M${margin + radius} ${margin}H${right - radius}Q${right} ${margin} ${right} ${margin + radius}` +
    `V${narrow - radius}Q${right} ${narrow} ${right - radius} ${narrow}H${width * 0.62}` +
    `C${width * 0.52} ${narrow} ${width * 0.52} ${wide} ${width * 0.42} ${wide}` +
    `H${margin + radius}Q${margin} ${wide} ${margin} ${wide - radius}` +
    `V${margin + radius}Q${margin} ${margin} ${margin + radius} ${margin}Z`
  );
}

export const showerBath = {
  ...PANELLED_BATH,
  plan: ({width, depth}) => [
    ['body', formatShowerBath(width, depth, 0, 14)],
    [
      'bowl',
      formatShowerBath(
        width,
        depth,
        Math.min(BATH_RIM_MM, depth * 0.1),
        Math.min(depth, width) * 0.22,
      ),
    ],
    ['detail', formatEllipse(width * 0.18, depth / 2, WASTE_RADIUS_MM)],
  ],
  front: ({width, height}) => [
    ...drawBathPanel(width, height),
    ['detail', formatLine(width * 0.52, BATH_LIP_MM, width * 0.52, height)],
  ],
};

function drawFreestandingBath(length, height, insetRatio) {
  return [
    ['body', formatBowl(0, 0, length, height, length * insetRatio)],
    ['detail', formatLine(4, 28, length - 4, 28)],
  ];
}

export const freestandingBath = {
  plan: ({width, depth}) => [
    ['body', formatInset(width, depth, 0, depth / 2)],
    ['bowl', formatInset(width, depth, 32, depth / 2)],
    [
      'detail',
      formatRectangle(
        width * 0.17,
        depth * 0.2,
        width * 0.66,
        depth * 0.6,
        depth / 2,
      ) + formatEllipse(width / 2, depth / 2, WASTE_RADIUS_MM),
    ],
  ],
  front: ({width, height}) => drawFreestandingBath(width, height, 0.17),
  side: ({depth, height}) => drawFreestandingBath(depth, height, 0.24),
};
