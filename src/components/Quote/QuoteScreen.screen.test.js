import {act, fireEvent, screen} from '@testing-library/react-native';
import {putRecord} from 'domain/recordChanges';
import {undoDesignEdit} from 'store/design/actions';
import {
  buildPricedDesign,
  findProduct,
  SHORTFALL_SPEC,
} from '../../../dev/testing/pricingBuilders';
import {renderQuote} from '../../../dev/testing/renderQuote';
import {layOutMeasuredViews} from '../../../dev/testing/renderScreen';

const FINALISE = 'Ready for desktop printing';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getTotal = amount => screen.getByLabelText(`Total ${amount}`);

describe('discount and tax', () => {
  test('a discount typed with a comma updates the total', async () => {
    await renderQuote();
    await typeText('Discount', '12,5');
    expect(getTotal('£1,050.00')).toBeOnTheScreen();
  });

  test('typing past 100% leaves no partial discount, and blocks finalising', async () => {
    const {getQuote} = await renderQuote();
    for (const text of ['1', '15', '150']) {
      await typeText('Discount', text);
    }
    expect(getQuote().discountPct).toBe(0);
    expect(screen.getByRole('button', {name: FINALISE})).toBeDisabled();
  });

  test('one typed value is one undo step', async () => {
    const {design, dispatch} = await renderQuote();
    for (const text of ['1', '15']) {
      await typeText('Discount', text);
    }
    await dispatch(undoDesignEdit(design.projectId));
    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('0');
  });
});

describe('additional lines', () => {
  async function addFittingLine(priceText) {
    await pressButton('Add a line');
    await pressButton('Fitting');
    await typeText('Unit price', priceText);
    await pressButton('Add to quote');
  }

  test('a price typed as "12,50" adds 12.50', async () => {
    await renderQuote();
    await addFittingLine('12,50');
    expect(screen.getByLabelText('Subtotal £1,012.50')).toBeOnTheScreen();
  });

  test('a price typed as "1,250" is refused as ambiguous', async () => {
    const {getQuote} = await renderQuote();
    await addFittingLine('1,250');
    expect(screen.getByText(/could be read two ways/)).toBeOnTheScreen();
    expect(getQuote().additionalLineItems).toEqual([]);
  });

  test('a preset remembers its last rate', async () => {
    await renderQuote();
    await addFittingLine('250');
    await pressButton('Add a line');
    fireEvent.press(screen.getByLabelText('Fitting'));
    expect(await screen.findByDisplayValue('250.00')).toBeOnTheScreen();
  });

  test('a line can be removed', async () => {
    const {getQuote} = await renderQuote();
    await addFittingLine('250');
    await pressButton(/Fitting/);
    await pressButton('Remove');
    expect(getQuote().additionalLineItems).toEqual([]);
  });

  test('closing a line with typed text asks first', async () => {
    await renderQuote();
    await pressButton('Add a line');
    await typeText('Description', 'Skip hire');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding a typed line closes its dialog', async () => {
    await renderQuote();
    await pressButton('Add a line');
    await typeText('Description', 'Skip hire');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Description')).toBeNull();
  });

  test('a box of tiles can be priced per m² from its line', async () => {
    const design = buildPricedDesign({});
    const tile = {
      ...findProduct(design, 'tileLimestone'),
      unit: 'm²',
      unitPrice: null,
    };
    await renderQuote(design, {changes: [putRecord('product', tile)]});
    await pressButton('From the catalogue');
    layOutMeasuredViews();
    await typeText('Search name, code or supplier', 'Limestone');
    await pressButton(/^Limestone, /);
    await pressButton('Set price');
    await typeText('Price per m², before tax', '47.50');
    await pressButton('Save');
    expect(screen.getByLabelText('Subtotal £51.30')).toBeOnTheScreen();
  });

  test('a suggested material is added only by a tap', async () => {
    const {getQuote} = await renderQuote(buildPricedDesign(SHORTFALL_SPEC));
    expect(getQuote().additionalLineItems).toEqual([]);
    await pressButton('Adhesive, 2 bags');
    expect(getQuote().additionalLineItems).toMatchObject([
      {quantity: 2, unit: 'bag'},
    ]);
  });

  test('a catalogue product reaches the order list', async () => {
    await renderQuote();
    await pressButton('From the catalogue');
    layOutMeasuredViews();
    await pressButton(/^Single-ended bath, /);
    fireEvent.press(screen.getByRole('radio', {name: 'Order list'}));
    expect(screen.getByText('Single-ended bath')).toBeOnTheScreen();
  });
});

test('the order list shows costs only on request', async () => {
  await renderQuote();
  fireEvent.press(screen.getByRole('radio', {name: 'Order list'}));
  expect(screen.queryByText('£321.00')).toBeNull();
  fireEvent(screen.getByLabelText('Show cost prices'), 'valueChange', true);
  expect(screen.getByText('£321.00')).toBeOnTheScreen();
});
