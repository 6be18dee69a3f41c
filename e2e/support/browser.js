import which from 'which';

// The headless shell comes first, because it needs half the processor time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Playwright launch options for the installed Chromium, with software WebGL. */
export function getBrowserOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // Compositing through SwiftShader is several times slower than Chromium's software path.
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
      '--disable-quic',
    ],
  };
}
