/**
 * Finishes by id. `material` selects the surface model in 3D; `colour` is the
 * sRGB colour of swatches and drawings.
 */
export const FINISHES = {
  white: {material: 'ceramic', colour: '#FFFFFF'},
  stoneGrey: {material: 'resin', colour: '#B9B7B2'},
  anthracite: {material: 'resin', colour: '#3D4145'},
  naturalOak: {material: 'wood', colour: '#DDBB90'},
  walnut: {material: 'wood', colour: '#7A5236'},
  mattWhite: {material: 'paint', colour: '#F7F6F2'},
  sage: {material: 'paint', colour: '#8FA392'},
  navy: {material: 'paint', colour: '#2B3A50'},
  chrome: {material: 'metal', colour: '#D5D9DD'},
  brushedBrass: {material: 'metal', colour: '#C9A55C'},
  brushedNickel: {material: 'metal', colour: '#B5B0A6'},
  mattBlack: {material: 'paint', colour: '#1F2022'},
};

/** The finish ids that a shape offers, by its `finishGroup`. The first is the default. */
const FINISH_GROUPS = {
  ceramic: ['white', 'stoneGrey', 'anthracite'],
  furniture: ['naturalOak', 'walnut', 'mattWhite', 'sage', 'navy'],
  metal: ['chrome', 'brushedBrass', 'brushedNickel', 'mattBlack'],
};

/** @returns {string[]} Empty for a shape without finishes, such as a tile. */
export function getFinishIds(shape) {
  return FINISH_GROUPS[shape.finishGroup] ?? [];
}
