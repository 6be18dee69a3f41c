import {revealInput} from './revealInput';

const INPUT_HEIGHT = 40;

/** Returns the offsets scrolled to, for a view that spans 100 to 400 in the window. */
function listScrollOffsets({windowTop, contentTop}) {
  const offsets = [];
  revealInput(
    {
      measureInWindow: callback => callback(0, windowTop, 200, INPUT_HEIGHT),
      measureLayout: (_content, callback) => callback(0, contentTop),
    },
    {
      measureInWindow: callback => callback(0, 100, 200, 300),
      getInnerViewRef: () => null,
      scrollTo: ({y}) => offsets.push(y),
    },
  );
  return offsets;
}

test('an input in view does not move', () => {
  expect(listScrollOffsets({windowTop: 150, contentTop: 600})).toEqual([]);
});

test('an input below the view is centred', () => {
  expect(listScrollOffsets({windowTop: 700, contentTop: 600})).toEqual([470]);
});

test('an input near the start of the content scrolls to the top', () => {
  expect(listScrollOffsets({windowTop: 20, contentTop: 50})).toEqual([0]);
});
