const parseHex = hex =>
  Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

/** Notifications from real devices; docs/rangefinders.md names the projects that captured them. */
export const CAPTURED_FRAMES = {
  leica810: parseHex('80 48 4F 3F'),
  leica2776: parseHex('6E A3 31 40'),
  bosch2271: parseHex(
    'C0 55 10 06 08 BA 01 B4 59 11 40 00 00 00 00 00 00 00 00 12',
  ),
  bosch1895: parseHex(
    'C0 55 10 06 00 4C 00 A3 92 F2 3F 00 00 00 00 00 00 00 00 A0',
  ),
  boschFailure: parseHex(
    'C0 55 10 FE 00 62 00 00 00 80 3F 00 00 00 00 00 00 00 00 50',
  ),
  boschModeChange: parseHex(
    'C0 55 10 F2 08 B9 01 00 00 80 3F 00 00 00 00 00 00 00 00 6A',
  ),
  boschHeartbeat: parseHex('C0 11 00 3A'),
};
