import {METER_STOPS} from './passes/meterShader';

/** The radiance, before tone mapping, of a white surface in the metered light. */
const TARGET_ILLUMINATION = {daylight: 0.84, evening: 0.68};
/** Metering on the brighter surfaces keeps white ceramics from clipping. */
const METERED_QUANTILE = 0.7;
/** The share of a colour cast from the room's surfaces that is removed. */
const WHITE_BALANCE_STRENGTH = 0.7;

const CHANNELS = [0, 1, 2];

const getLuminance = ([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b;

function getMeanChromaticity(colours) {
  const sum = CHANNELS.map(channel =>
    colours.reduce((total, colour) => total + colour[channel], 0),
  );
  return sum.map(value => value / getLuminance(sum));
}

/** The illumination at each metered point that shows a surface. */
export function decodeMeter(bytes) {
  const readings = [];
  for (let offset = 0; offset < bytes.length; offset += 4) {
    if (bytes[offset + 3] > 0) {
      readings.push(
        CHANNELS.map(
          channel =>
            2 ** ((bytes[offset + channel] / 255 - 0.5) * 2 * METER_STOPS),
        ),
      );
    }
  }
  return readings;
}

function getLightPower({radiance, halfU, halfV, beamExponent}) {
  const scale =
    (Math.hypot(...halfU) * Math.hypot(...halfV)) / (beamExponent + 2);
  return radiance.map(value => value * scale);
}

/**
 * The gain of each channel. It meters the light that falls on the surfaces, so
 * dark tiles stay dark, and it balances towards the colour of the lights, so
 * green tiles do not tint a white bath while evening light stays warm.
 */
export function calculateExposure(readings, {lights, lighting}) {
  if (readings.length === 0) {
    throw new Error('readings must not be empty: no camera ray met a surface');
  }
  const luminances = readings.map(getLuminance).sort((a, b) => a - b);
  const gain =
    TARGET_ILLUMINATION[lighting] /
    luminances[Math.floor(luminances.length * METERED_QUANTILE)];
  const lightColour = getMeanChromaticity(lights.map(getLightPower));
  const roomColour = getMeanChromaticity(readings);
  return CHANNELS.map(
    channel =>
      gain *
      (lightColour[channel] / roomColour[channel]) ** WHITE_BALANCE_STRENGTH,
  );
}
