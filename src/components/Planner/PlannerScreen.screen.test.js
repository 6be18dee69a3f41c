import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {ROUTES} from 'navigation/routes';
import {setKeyboardHeight} from '../../../dev/testing/keyboard';
import {
  pressButton,
  renderPlanner,
  settleAnimations,
} from '../../../dev/testing/renderPlanner';
import {
  WINDOW_SIZES,
  layOutMeasuredViews,
} from '../../../dev/testing/renderScreen';

jest.useFakeTimers({advanceTimers: true});

const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 300};
const WC = {shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 2000};
const WITH_BATH_SELECTED = {selectedShapeId: 'bathSingleEnded'};

async function activateCard(name) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');
  await settleAnimations();
}

/** Types `text` one keystroke at a time, in place of the field's value. */
async function typeValue(label, text) {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
    await settleAnimations();
  }
}

async function enterValue(label, text) {
  await typeValue(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

describe('an empty plan', () => {
  test('offers a suggested layout', async () => {
    const {getCurrentRoute} = await renderPlanner();
    await pressButton('Suggest a layout');
    expect(getCurrentRoute().name).toBe(ROUTES.SUGGESTIONS);
  });

  test('adds and selects the product of an activated card', async () => {
    await renderPlanner();
    await activateCard(/^Compact bath, /);
    expect(screen.getByRole('heading', {name: 'Compact bath'})).toBeVisible();
  });

  test('says why a tap cannot be added', async () => {
    const {services} = await renderPlanner();
    await pressButton('Tap');
    await activateCard(/^Basin mixer, /);
    expect(services.notifier.toasts.at(-1).text).toBe(
      'Add a basin or bath for this tap first.',
    );
  });

  test('tiles every wall in one undo step', async () => {
    const {getDesign} = await renderPlanner();
    await pressButton('Tiles');
    await activateCard(/^White gloss, /);
    await pressButton('Every wall');
    expect(getDesign().tileAreas).toHaveLength(4);
    await pressButton('Undo');
    expect(getDesign().tileAreas).toEqual([]);
  });
});

describe('a typed value', () => {
  test('moves the item before editing ends', async () => {
    const {getItem} = await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await typeValue('From left wall', '45');
    expect(getItem('bathSingleEnded').bounds.minX).toBe(45);
  });

  test('is one undo step', async () => {
    const {getItem} = await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await enterValue('From left wall', '650');
    await pressButton('Undo');
    expect(getItem('bathSingleEnded').bounds.minX).toBe(300);
  });

  test('shows red while another item is in the way', async () => {
    await renderPlanner({items: [BATH, WC]}, WITH_BATH_SELECTED);
    await typeValue('From left wall', '650');
    expect(screen.getByTestId('conflict-outline')).toBeOnTheScreen();
    expect(
      screen.getByText('The bath can’t go there: the WC is in the way.'),
    ).toBeVisible();
  });

  test('that is refused leaves the item where it started, with nothing to undo', async () => {
    const {getItem} = await renderPlanner(
      {items: [BATH, WC]},
      WITH_BATH_SELECTED,
    );
    await enterValue('From left wall', '650');
    expect(getItem('bathSingleEnded').bounds.minX).toBe(300);
    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  test('that is refused leaves nothing to redo', async () => {
    await renderPlanner({items: [BATH, WC]}, WITH_BATH_SELECTED);
    await enterValue('From left wall', '650');
    expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
  });

  test('with a decimal point is refused and moves nothing', async () => {
    const {getItem} = await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await enterValue('From left wall', '2.4');
    expect(getItem('bathSingleEnded').bounds.minX).toBe(300);
    expect(
      screen.getByText('Use whole millimetres, without a comma or point.'),
    ).toBeVisible();
  });

  test('is finished by another edit', async () => {
    await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await typeValue('From left wall', '45');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressButton('90°', 'radio');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('after an undo in the middle of typing leaves earlier edits alone', async () => {
    const {getItem} = await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await pressButton('Anthracite', 'radio');
    await typeValue('From left wall', '6');
    await pressButton('Undo');
    fireEvent.changeText(screen.getByLabelText('From left wall'), '65');
    await settleAnimations();
    expect(getItem('bathSingleEnded')).toMatchObject({
      finish: 'anthracite',
      bounds: {minX: 65},
    });
  });
});

describe('with the keyboard open', () => {
  test('for a dimension, the drawer is hidden', async () => {
    await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    setKeyboardHeight(400);
    expect(screen.queryByTestId('catalogue-drawer')).toBeNull();
  });

  test('for a search, the drawer stays', async () => {
    await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
    await pressButton('Search products');
    setKeyboardHeight(400);
    expect(screen.getByTestId('catalogue-drawer')).toBeVisible();
  });
});

test('a rotation that does not fit is refused with the reason', async () => {
  const {services} = await renderPlanner(
    {wallLengthsMm: [2400, 1500, 2400, 1500], items: [BATH]},
    WITH_BATH_SELECTED,
  );
  await pressButton('90°', 'radio');
  expect(services.notifier.toasts.at(-1).text).toBe(
    'The bath doesn’t fit between the walls like that.',
  );
});

test('swapping replaces the product', async () => {
  const {getDesign} = await renderPlanner({items: [BATH]}, WITH_BATH_SELECTED);
  await pressButton('Swap product');
  layOutMeasuredViews();
  await userEvent.press(
    screen.getAllByRole('button', {name: /^Compact bath, /}).at(-1),
  );
  await settleAnimations();
  expect(getDesign().items.map(item => item.shape.id)).toEqual(['bathCompact']);
});

test('a warning offers its remedy', async () => {
  const {getDesign} = await renderPlanner({
    openings: [{type: 'door', wall: 2, offsetMm: 738}],
    items: [{...WC, offsetMm: 1100, gapMm: 560}],
  });
  expect(screen.getByText('The door swings into the WC.')).toBeVisible();
  await pressButton('Open it outwards');
  expect(getDesign().openings[0].swing).toBe('outwards');
});

describe('a door that swings over the space in front of a WC', () => {
  const SPEC = {
    openings: [{type: 'door', wall: 2, offsetMm: 738}],
    items: [{...WC, offsetMm: 1100}],
  };

  test('can be opened outwards from the panel of the WC', async () => {
    const {getDesign} = await renderPlanner(SPEC, {
      selectedShapeId: 'wcCloseCoupled',
    });
    await pressButton('Open it outwards');
    expect(getDesign().openings[0].swing).toBe('outwards');
  });

  test('passes the design check', async () => {
    await renderPlanner(SPEC);
    expect(
      screen.getByText('Everything fits, with room to use it.'),
    ).toBeVisible();
  });
});

test('sharing sends an image of the plan', async () => {
  const {services} = await renderPlanner({items: [BATH]});
  await pressButton('Share the plan');
  fireEvent(
    screen.getByTestId('exportSheet', {includeHiddenElements: true}),
    'layout',
  );
  await settleAnimations();
  expect(services.share.sharedImages).toMatchObject([
    {title: 'Family bathroom · Plan'},
  ]);
});

test('a phone opens the design check from the plan', async () => {
  await renderPlanner({items: [BATH]}, {windowSize: WINDOW_SIZES.phone});
  await pressButton('1 to check');
  expect(screen.getByText('No tap is quoted for the bath.')).toBeVisible();
});

test('a read-only account sees dimensions but no way to edit', async () => {
  await renderPlanner(
    {items: [BATH]},
    {...WITH_BATH_SELECTED, isReadOnly: true},
  );
  expect(screen.getByLabelText('Width')).toHaveProp('readOnly', true);
  expect(screen.queryByTestId('catalogue-drawer')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});
