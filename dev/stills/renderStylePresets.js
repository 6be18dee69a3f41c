// `npm run looks`: path-traces src/assets/looks while `npm run dev` runs.
import path from 'node:path';
import sharp from 'sharp';
import {applyChangesToDesign} from 'domain/design';
import {applyStylePreset} from 'domain/stylePresets/applyStylePreset';
import {STYLE_PRESETS} from 'domain/stylePresets/presets';
import {groupProductsByShape} from 'domain/suggestions/productChoice';
import {buildDemoDesign, DEMO_USER_ID} from '../demo/buildDemoDesign';
import {getAddresses} from '../stack/addresses';
import {ROOT_DIRECTORY} from '../stack/serverModule';
import {openStillsPage} from './openStillsPage';

/** Shows a wet wall, a dry wall, the floor, furniture and metal from one camera. */
const SHOWROOM = {
  wallLengthsMm: [2700, 3200, 2700, 3200],
  openings: [
    {type: 'door', wall: 2, offsetMm: 200},
    {type: 'window', wall: 3, offsetMm: 1500, widthMm: 800, heightMm: 1000},
  ],
  items: [
    {shapeId: 'trayRectangular', wall: 0, offsetMm: 0},
    {
      shapeId: 'walkInPanel',
      wall: 0,
      offsetMm: 0,
      gapMm: 770,
      widthMm: 700,
      parent: 'trayRectangular',
    },
    {shapeId: 'showerRainSet', wall: 0, offsetMm: 350},
    {shapeId: 'vanityWallHungWide', wall: 0, offsetMm: 1500},
    {
      shapeId: 'basinCountertop',
      wall: 0,
      offsetMm: 1785,
      gapMm: 110,
      mountingHeightMm: 750,
      parent: 'vanityWallHungWide',
    },
    {
      shapeId: 'tapTallMixer',
      wall: 0,
      offsetMm: 1975,
      gapMm: 40,
      parent: 'basinCountertop',
    },
    {shapeId: 'mirrorRound', wall: 0, offsetMm: 1700, mountingHeightMm: 1300},
  ],
};

const CAMERA = {
  position: [1.95, 1.2, 2.95],
  target: [1.1, 1.2, 0],
  verticalFovDeg: 53,
  shiftY: -0.22,
  aspect: 4 / 3,
};

const STILL_OPTIONS = {
  camera: CAMERA,
  widthPx: 720,
  sampleCount: 16,
  tileDurationMs: 400,
};

async function renderStylePresets() {
  const showroom = buildDemoDesign(SHOWROOM);
  const {genericByShapeId} = groupProductsByShape(
    Object.values(showroom.productsById),
    DEMO_USER_ID,
  );
  const {callPage, close} = await openStillsPage(
    getAddresses(Number(process.env.PORT_OFFSET ?? 0)).metroUrl,
  );
  try {
    for (const preset of STYLE_PRESETS) {
      const design = applyChangesToDesign(
        showroom,
        applyStylePreset(showroom, preset, {
          genericByShapeId,
          defaultWastePct: 10,
        }),
      );
      const {jpeg} = await callPage('traceDesign', {design, ...STILL_OPTIONS});
      const outputPath = path.join(
        ROOT_DIRECTORY,
        'src/assets/looks',
        `${preset.id}.jpg`,
      );
      await sharp(Buffer.from(jpeg, 'base64'))
        .jpeg({quality: 85})
        .toFile(outputPath);
      console.log(outputPath);
    }
  } finally {
    await close();
  }
}

renderStylePresets();
