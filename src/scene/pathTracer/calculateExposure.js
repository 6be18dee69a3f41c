import {METER_STOPS} from './passes/meterShader';

/** The radiance, before tone mapping, of a white surface in the metered light. */
const TARGET_ILLUMINATION = {daylight: 0.84, evening: 0.7};
/** Metering on the brighter surfaces keeps white ceramics from clipping. */
const METERED_QUANTILE = 0.7;

/**
 * The gain for a still, from the meter pass's RGBA bytes. It meters the light
 * that falls on the surfaces, so dark tiles stay dark and white ones white.
 */
export function calculateExposure(meterBytes, lighting) {
  const readings = meterBytes.filter(
    (value, index) => index % 4 === 0 && value > 0,
  );
  if (readings.length === 0) {
    throw new Error(
      'meterBytes has no reading: no camera ray met a lit surface',
    );
  }
  const reading =
    readings.sort()[Math.floor(readings.length * METERED_QUANTILE)];
  const stops = (reading / 255 - 0.5) * 2 * METER_STOPS;
  return TARGET_ILLUMINATION[lighting] / 2 ** stops;
}
