import fc from 'fast-check';
import {CAPTURED_FRAMES} from '../../../dev/testing/rangefinderFrames';
import {
  calculateBoschChecksum,
  decodeBoschFrame,
  decodeLeicaFrame,
  decodeTextFrame,
} from './frames';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 2000};

const encodeFloat = value => new Uint8Array(Float32Array.of(value).buffer);

test.each([
  ['leica810', 810],
  ['leica2776', 2776],
])('the Leica frame %s is %i mm', (name, expectedMm) => {
  expect(decodeLeicaFrame(CAPTURED_FRAMES[name])).toBe(expectedMm);
});

test.each([NaN, Infinity, -1.5, 0, 1e9])(
  'a Leica frame holding %d is not a distance',
  value => {
    expect(decodeLeicaFrame(encodeFloat(value))).toBeNull();
  },
);

test('a Leica frame of five bytes is not a distance', () => {
  expect(decodeLeicaFrame([...CAPTURED_FRAMES.leica810, 0])).toBeNull();
});

test.each([
  ['bosch2271', 2271],
  ['bosch1895', 1895],
  ['boschFailure', null],
  ['boschModeChange', null],
  ['boschHeartbeat', null],
])('the Bosch frame %s decodes to %s', (name, expected) => {
  expect(decodeBoschFrame(CAPTURED_FRAMES[name])).toBe(expected);
});

test('arbitrary bytes decode to null or a whole number of millimetres', () => {
  const decoders = [decodeLeicaFrame, decodeBoschFrame, decodeTextFrame];
  const isValidResult = result => result === null || Number.isInteger(result);
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 24, size: 'max'}), bytes =>
      decoders.every(decode => isValidResult(decode(bytes))),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a Bosch length frame with any one bit flipped is not a distance', () => {
  const corruptions = fc.record({
    index: fc.nat(19),
    mask: fc.nat(7).map(bitIndex => 1 << bitIndex),
  });
  fc.assert(
    fc.property(corruptions, ({index, mask}) => {
      const frame = CAPTURED_FRAMES.bosch2271.map((byte, byteIndex) =>
        byteIndex === index ? byte ^ mask : byte,
      );
      return decodeBoschFrame(frame) === null;
    }),
    PROPERTY_OPTIONS,
  );
});

test('a Bosch frame of any other type is not a distance, even with a valid checksum', () => {
  const types = fc.nat(255).filter(type => type !== 0x06);
  fc.assert(
    fc.property(types, type => {
      const body = [
        0xc0,
        0x55,
        0x10,
        type,
        ...CAPTURED_FRAMES.bosch2271.slice(4, -1),
      ];
      return decodeBoschFrame([...body, calculateBoschChecksum(body)]) === null;
    }),
    PROPERTY_OPTIONS,
  );
});

test('a Bosch length frame with arbitrary content and a wrong checksum is not a distance', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({minLength: 15, maxLength: 15}),
      fc.integer({min: 1, max: 255}),
      (content, mask) => {
        const body = [0xc0, 0x55, 0x10, 0x06, ...content];
        return (
          decodeBoschFrame([...body, calculateBoschChecksum(body) ^ mask]) ===
          null
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
