import {buildTiledDesign} from '../../../dev/testing/tilingBuilders';
import {getEdgeTrack, snapEdge} from './areaEdges';

const THRESHOLD_MM = 40;

const design = buildTiledDesign({
  openings: [{type: 'window', wall: 0, offsetMm: 600, sillMm: 1105}],
  tiles: [{walls: [0], fromHeightMm: 300}],
});
const topTrack = getEdgeTrack(
  design,
  design.outline.walls[0],
  design.tileAreas[0],
  'maxY',
);

test('an edge snaps to a window sill', () => {
  expect(snapEdge(1130, topTrack, THRESHOLD_MM)).toBe(1105);
});

test('away from any target an edge moves in steps of 10 mm', () => {
  expect(snapEdge(1503, topTrack, THRESHOLD_MM)).toBe(1500);
});

test('an edge stops short of the opposite edge', () => {
  expect(snapEdge(0, topTrack, THRESHOLD_MM)).toBe(350);
});
