const FIXTURE_NOUNS = {
  bath: 'the bath',
  shower: 'the shower',
  wc: 'the WC',
  basin: 'the basin',
  vanity: 'the vanity',
  storage: 'the cabinet',
  radiator: 'the radiator',
};

function joinWords(words) {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`
    : words[0];
}

export default {
  title: 'Suggest a layout',
  requestTitle: 'What would they like?',
  requestMessage: 'Tick everything the customer wants.',
  fixtures: {
    bath: 'Bath',
    shower: 'Shower',
    wc: 'WC',
    basin: 'Basin',
    vanity: 'Vanity',
    storage: 'Storage',
    radiator: 'Radiator',
  },
  alreadyPlaced: 'In the room',
  soilPipe: 'Soil pipe',
  soilPipePlan: 'Plan of the room. Tap where the soil pipe is.',
  soilPipePrompt: 'If you know where the soil pipe is, tap it on the plan.',
  soilPipeMarked: 'The WC will go near the soil pipe. Tap again to move it.',
  clearSoilPipe: 'Clear',
  showLayouts: 'Show layouts',
  searching: 'Trying layouts…',
  resultsTitle: 'Choose a layout',
  resultsMessage: 'Everything can be moved or swapped afterwards.',
  layoutName: number => `Layout ${number}`,
  bestFit: 'Best fit',
  useLayout: 'Use this layout',
  useLayoutNamed: name => `Use ${name.toLowerCase()}`,
  changeRequest: 'Change the list',
  noRoomFor: fixtureIds =>
    `There isn’t room for ${joinWords(fixtureIds.map(id => FIXTURE_NOUNS[id]))}.`,
  showerOverBath: 'a shower over the bath',
  smallerProduct: ({name, widthMm, depthMm}) =>
    `${name} (${widthMm} × ${depthMm})`,
  smallerFits: (descriptions, isComplete) =>
    `${isComplete ? 'Everything fits' : 'More will fit'} with ${joinWords(descriptions)}.`,
  showSmaller: 'Show these layouts',
  nothingFitsTitle: 'No layout leaves enough space',
  nothingFitsMessage:
    'Suggestions keep the door, windows and the space in front of each item clear. You can still place things by hand, or try a door that opens outwards.',
  applied: 'Layout added. Undo takes it away again.',
};
