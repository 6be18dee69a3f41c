export default {
  white: 'White',
  stoneGrey: 'Stone grey',
  anthracite: 'Anthracite',
  naturalOak: 'Natural oak',
  walnut: 'Walnut',
  mattWhite: 'Matt white',
  sage: 'Sage',
  navy: 'Navy',
  chrome: 'Chrome',
  brushedBrass: 'Brushed brass',
  brushedNickel: 'Brushed nickel',
  mattBlack: 'Matt black',
};
