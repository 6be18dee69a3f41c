import {fireEvent, screen, within} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {
  buildPricedDesign,
  buildTwoBasinSpec,
} from '../../../dev/testing/pricingBuilders';
import {renderScreen, WINDOW_SIZES} from '../../../dev/testing/renderScreen';
import {PartsScreen} from './PartsScreen';

async function renderParts(design, windowSize) {
  const context = await createSignedInStore({designs: [design]});
  renderScreen(PartsScreen, {
    ...context,
    routeName: ROUTES.PARTS,
    params: {projectId: design.projectId},
    windowSize,
  });
}

const getFirstRow = () => within(screen.getAllByRole('row')[0]);

test('a row shows the code, description, quantity, unit, unit price and line total', async () => {
  await renderParts(
    buildPricedDesign(buildTwoBasinSpec(), {
      basinPedestal: {name: 'Basin', unitPrice: 100},
    }),
  );
  for (const text of ['BS-550P', 'Basin', '2', 'each', '£100.00', '£200.00']) {
    expect(getFirstRow().getByText(text)).toBeOnTheScreen();
  }
});

test('an unpriced product shows "No price", never 0.00', async () => {
  await renderParts(
    buildPricedDesign(buildTwoBasinSpec(), {basinPedestal: {unitPrice: null}}),
  );
  expect(getFirstRow().getByText('No price')).toBeOnTheScreen();
  expect(getFirstRow().queryByText('£0.00')).toBeNull();
});

test.each(['tablet', 'phone'])(
  'a second tap on a column reverses its order on a %s',
  async device => {
    const items = [
      {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
      {shapeId: 'robeHook', wall: 2, offsetMm: 0},
    ];
    await renderParts(buildPricedDesign({items}), WINDOW_SIZES[device]);
    fireEvent.press(screen.getByRole('button', {name: 'Sort by line total'}));
    expect(getFirstRow().getByText('AC-045')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', {name: 'Sort by line total'}));
    expect(getFirstRow().getByText('BT-1700')).toBeOnTheScreen();
  },
);

test('an empty design offers the plan', async () => {
  await renderParts(buildPricedDesign({}));
  expect(screen.getByRole('button', {name: 'Open the plan'})).toBeOnTheScreen();
});
