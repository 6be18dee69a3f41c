/**
 * Renders every fixture's 3D model into src/assets/thumbnails. Needs Blender.
 * Usage: npm run thumbnails [-- shapeId ...]
 */
import '../registerImageAssets';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {getFinishIds} from 'domain/catalogue/finishes';
import {FIXTURE_SHAPES} from 'domain/catalogue/fixtureShapes';
import {getNamedMaterial} from 'scene/description/materials';
import {getItemModel} from 'scene/models/itemModels';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');
const WIDTH_PX = 320;
const HEIGHT_PX = 240;
const SAMPLE_COUNT = 96;

function describeModel(shape) {
  const slotNames = {finish: getFinishIds(shape)[0], trim: 'chrome'};
  const parts = getItemModel({...shape, shape, isMirrored: false}).map(
    ({slot, geometry}) => {
      const {kind, colour, roughness, metalness, pattern} = getNamedMaterial(
        slotNames[slot] ?? slot,
      );
      return {
        positions: [...geometry.attributes.position.array],
        normals: [...geometry.attributes.normal.array],
        uvs: [...geometry.attributes.uv.array],
        indices: [...geometry.index.array],
        material: {
          kind,
          colour,
          roughness,
          metalness,
          isWood: Boolean(pattern.texture),
        },
      };
    },
  );
  return {id: shape.id, parts};
}

async function generateThumbnails(shapes) {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'thumbnails-'));
  const jobPath = path.join(workDirectory, 'job.json');
  writeFileSync(
    jobPath,
    JSON.stringify({
      widthPx: WIDTH_PX,
      heightPx: HEIGHT_PX,
      sampleCount: SAMPLE_COUNT,
      woodPath: path.join(ASSET_DIRECTORY, 'textures/tileOakPlank.jpg'),
      outputDirectory: workDirectory,
      models: shapes.map(describeModel),
    }),
  );
  const scriptPath = path.join(__dirname, 'render_thumbnails.py');
  execFileSync(
    'blender',
    [
      '--background',
      '--python-exit-code',
      '1',
      '--python',
      scriptPath,
      '--',
      jobPath,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  for (const {id} of shapes) {
    const outputPath = path.join(ASSET_DIRECTORY, `thumbnails/${id}.png`);
    await sharp(path.join(workDirectory, `${id}.png`))
      .png({palette: true, dither: 0.3})
      .toFile(outputPath);
    console.log(path.relative(process.cwd(), outputPath));
  }
  rmSync(workDirectory, {recursive: true});
}

const requestedIds = process.argv.slice(2);
generateThumbnails(
  FIXTURE_SHAPES.filter(
    shape => requestedIds.length === 0 || requestedIds.includes(shape.id),
  ),
);
