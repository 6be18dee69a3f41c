import {getRange} from '../geometry/box';
import {sampleFilletedPolyline} from '../geometry/polyline';
import {createSheet, getFractions} from '../geometry/sheet';

const CLOTH_PITCH_MM = 24;
const MAT_RIB_PITCH_MM = 26;
const MAT_RIB_HEIGHTS_MM = [6, 13, 15.5, 13];

/**
 * Sweeps a band of cloth with rounded edges along `[0, y, z]` samples.
 * `displace(x, sample)` returns the `[x, y, z]` offset that creases it.
 */
function createCloth(samples, width, thickness, displace) {
  const half = thickness / 2;
  const acrossFace = getFractions(Math.ceil(width / CLOTH_PITCH_MM)).map(
    fraction => (fraction - 0.5) * (width - thickness),
  );
  const crossSection = [
    ...acrossFace.map(x => [x, half]),
    [width / 2, 0],
    ...acrossFace.map(x => [-x, -half]),
    [-width / 2, 0],
  ];
  // Repeating each end at zero thickness closes the cloth with a rounded hem.
  const extendEnd = (sample, sign) => ({
    ...sample,
    isHem: true,
    point: sample.point.map(
      (value, axis) => value + sign * sample.tangent[axis] * half,
    ),
  });
  const closedSamples = [
    extendEnd(samples[0], -1),
    ...samples,
    extendEnd(samples[samples.length - 1], 1),
  ];
  const strips = crossSection.map(([x, offset]) =>
    closedSamples.map(sample => {
      const {point, tangent, isHem} = sample;
      const crease = displace(x, point);
      const lift = isHem ? 0 : offset;
      return [
        x + crease[0],
        point[1] + lift * tangent[2] + crease[1],
        point[2] - lift * tangent[1] + crease[2],
      ];
    }),
  );
  return createSheet(strips, true);
}

function getDrapeSamples({y, z}, reach, length) {
  const path = [
    [0, y - length * 0.84, z - reach],
    [0, y + reach, z - reach],
    [0, y + reach, z + reach],
    [0, y - length, z + reach],
  ];
  return sampleFilletedPolyline(path, [0, reach, reach, 0], 60);
}

/** A bath towel over a bar that runs along x at `{y, z}`, with a hand towel on top. */
export function buildDrapedTowel(bar, width, length) {
  const thickness = 14;
  const reach = bar.radius + thickness / 2 + 1;
  const displace = (x, point) => {
    const drop = Math.max(0, bar.y - point[1]) / length;
    const wave =
      1.1 +
      Math.sin(x / 21 + drop * 1.3) * 0.55 +
      Math.sin(x / 47 - drop * 2.2 + 1) * 0.45;
    const side = point[2] > bar.z ? 1 : -0.4;
    return [
      x * -0.09 * drop + side * 5 * drop,
      ((x / width) * 14 * side + wave * 5) * drop,
      wave * 19 * drop ** 0.7 * side,
    ];
  };
  return {
    towel: [
      createCloth(
        getDrapeSamples(bar, reach, length),
        width,
        thickness,
        displace,
      ),
    ],
    handTowel: [
      createCloth(
        getDrapeSamples(bar, reach + thickness, length * 0.58),
        width * 0.62,
        thickness - 3,
        displace,
      ),
    ],
  };
}

/** A towel folded in three, lying on y = 0 with its folds along x. */
export function buildFoldedTowel(width, depth) {
  const thickness = 17;
  const [back, front] = getRange(depth - thickness);
  const levels = [0.5, 1.52, 2.54].map(level => level * thickness);
  const path = [
    [0, levels[0], front - 8],
    [0, levels[0], back],
    [0, levels[1], back],
    [0, levels[1], front],
    [0, levels[2], front],
    [0, levels[2], back + 6],
  ];
  const samples = sampleFilletedPolyline(path, [0, 9, 9, 9, 9, 0], 70);
  const displace = (x, point) => [
    Math.sin(point[1] / 9) * 3,
    Math.sin(x / 45 + point[2] / 60) * point[1] * 0.03,
    Math.sin(x / 70 + point[1]) * 2,
  ];
  return {handTowel: [createCloth(samples, width, thickness, displace)]};
}

/** A hand towel gathered on a hook at `[0, y, z]`. */
export function buildHangingTowel(y, z, length) {
  const strips = getFractions(36)
    .slice(1)
    .map(turn => {
      const angle = turn * 2 * Math.PI;
      const fold = 1 + 0.3 * Math.sin(angle * 6);
      const hemLength = length * (1 - 0.22 * Math.abs(Math.cos(angle + 0.3)));
      return getFractions(8).map(fraction => {
        const drop = (1 - fraction) ** 1.5;
        const spread = Math.sqrt(drop);
        return [
          Math.cos(angle) * 105 * spread * (0.85 + 0.15 * fold),
          y + 12 - drop * hemLength,
          z + Math.sin(angle) * z * 0.72 * spread * fold,
        ];
      });
    });
  return {handTowel: [createSheet(strips, true)]};
}

/** A ribbed bath mat, centred on x and running from z = 0 to `depth`. */
export function buildBathMat(width, depth) {
  const ribCount = Math.round(depth / MAT_RIB_PITCH_MM);
  const columns = [
    0,
    ...getFractions(5).map(fraction => (10 + fraction * (width - 20)) / width),
    1,
  ];
  const strips = columns.map((across, column) =>
    getFractions(ribCount * MAT_RIB_HEIGHTS_MM.length).map((along, row) => {
      const isEdge =
        column === 0 ||
        column === columns.length - 1 ||
        along === 0 ||
        along === 1;
      const height =
        MAT_RIB_HEIGHTS_MM[row % MAT_RIB_HEIGHTS_MM.length] +
        Math.sin(column * 2.1 + row * 0.37);
      // Cloth never lies quite square.
      return [
        (across - 0.5) * width + 3 * Math.sin(along * 7 + column),
        isEdge ? 0 : height,
        along * depth + 3 * Math.sin(across * 8 + along * 3),
      ];
    }),
  );
  return {towel: [createSheet(strips)]};
}
