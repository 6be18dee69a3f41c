// `npm run still -- <design>`: path-traces a demo design while `npm run dev` runs.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildDemoDesign} from '../demo/buildDemoDesign';
import {getAddresses} from '../stack/addresses';
import {openStillsPage} from './openStillsPage';

/** Nothing is interactive here, and longer tiles waste less time. */
const TILE_DURATION_MS = 400;

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    width: {type: 'string', default: '640'},
    samples: {type: 'string', default: '16'},
    lighting: {type: 'string', default: 'daylight'},
    view: {type: 'string', default: '0'},
    camera: {type: 'string'},
    output: {type: 'string', default: 'output/stills'},
  },
});

/** `source` is a demo design's name, or a JSON file holding a design or its short notation. */
function loadDesign(source) {
  const value = source.endsWith('.json')
    ? JSON.parse(readFileSync(source, 'utf8'))
    : source;
  return value.room ? value : buildDemoDesign(value);
}

async function renderDesigns(sources) {
  const {metroUrl} = getAddresses(Number(process.env.PORT_OFFSET ?? 0));
  const {callPage, close} = await openStillsPage(metroUrl);
  mkdirSync(options.output, {recursive: true});
  try {
    for (const source of sources) {
      const {jpeg, durationMs} = await callPage('traceDesign', {
        design: loadDesign(source),
        lighting: options.lighting,
        viewIndex: Number(options.view),
        camera: options.camera && JSON.parse(options.camera),
        widthPx: Number(options.width),
        sampleCount: Number(options.samples),
        tileDurationMs: TILE_DURATION_MS,
      });
      const outputPath = path.join(
        options.output,
        `${path.parse(source).name}.jpg`,
      );
      writeFileSync(outputPath, jpeg, 'base64');
      console.log(`${outputPath} in ${(durationMs / 1000).toFixed(1)} s`);
    }
  } finally {
    await close();
  }
}

renderDesigns(positionals.length > 0 ? positionals : ['family']);
