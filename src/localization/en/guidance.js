export default {
  title: 'Still to do',
  allDone: 'All done',
  remaining: count => `${count} to do`,
  done: 'Done',
  next: 'Next',
  steps: {
    fixtures: {
      title: 'Place the bath, WC and basin',
      detail: 'Drag them in, or ask for a suggested layout.',
    },
    conflicts: {
      title: 'Move what doesn’t fit',
      detail: 'It is outlined in red on the plan.',
    },
    floor: {
      title: 'Choose the floor',
      detail: 'Pick a tile, or choose a look for the whole room.',
    },
    walls: {
      title: 'Tile the walls',
      detail: 'Half height, full height or just around the shower.',
    },
    image: {
      title: 'Show the customer a picture',
      detail: 'Find a good view in 3D and capture it.',
    },
    prices: {
      title: 'Give everything a price',
      detail: 'The quote shows which items have none.',
    },
    quote: {
      title: 'Finalise the quote',
      detail: 'Then print it from your desktop computer.',
    },
  },
};
