import {applyChangesToDesign} from 'domain/design';
import {groupProductsByShape} from 'domain/suggestions/productChoice';
import {buildDemoDesign, DEMO_USER_ID} from '../../../dev/demo/buildDemoDesign';
import {applyStylePreset} from './applyStylePreset';
import {STYLE_PRESETS} from './presets';

const design = buildDemoDesign('enSuite');
const {genericByShapeId} = groupProductsByShape(
  Object.values(design.productsById),
  DEMO_USER_ID,
);

function applyPreset(presetId, source = design) {
  const preset = STYLE_PRESETS.find(({id}) => id === presetId);
  return applyChangesToDesign(
    source,
    applyStylePreset(source, preset, {genericByShapeId, defaultWastePct: 10}),
  );
}

const listFixtures = ({placements}) =>
  placements.map(({finish, ...placement}) => placement);

test.each(STYLE_PRESETS.map(preset => preset.id))(
  '%s changes no fixture, except in finish',
  presetId => {
    expect(listFixtures(applyPreset(presetId))).toEqual(listFixtures(design));
  },
);

test('a preset replaces the tiles of an earlier one', () => {
  const {tileAreas, productsById} = applyPreset('hotel', applyPreset('riad'));
  expect(
    new Set(tileAreas.map(area => productsById[area.productId].shapeId)),
  ).toEqual(new Set(['tileCalacatta']));
});

test('half-height tiles rise to the ceiling around the shower', () => {
  const backWallAreas = applyPreset('spa').tileAreas.filter(
    area => area.surface === design.room.walls[0].id,
  );
  expect(backWallAreas).toMatchObject([
    {toHeightMm: 1200, toOffsetMm: null},
    {toHeightMm: 2400, toOffsetMm: 1200},
  ]);
});

test('furniture and metal take the finishes of the preset, and ceramics keep theirs', () => {
  const finishByCategory = Object.fromEntries(
    applyPreset('hotel').items.map(item => [item.category, item.finish]),
  );
  expect(finishByCategory).toMatchObject({
    vanity: 'walnut',
    tap: 'brushedBrass',
    wc: 'white',
  });
});
