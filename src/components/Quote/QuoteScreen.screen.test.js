import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {undoDesignEdit} from 'store/design/actions';
import {writeRecords} from 'store/records/actions';
import {selectProductsById, selectUserSettings} from 'store/records/selectors';
import {
  buildPricedDesign,
  findProduct,
  SHORTFALL_SPEC,
} from '../../../dev/testing/pricingBuilders';
import {buildBasinDesign, renderQuote} from '../../../dev/testing/renderQuote';
import {layOutMeasuredViews} from '../../../dev/testing/renderScreen';

const FINALISE = 'Ready for desktop printing';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getTotal = amount => screen.getByLabelText(`Total ${amount}`);

async function changeBasinPrice({design, dispatch}, unitPrice) {
  await dispatch(
    writeRecords([
      putRecord('product', {
        ...findProduct(design, 'basinPedestal'),
        unitPrice,
      }),
    ]),
  );
}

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

describe('status', () => {
  test('finalising stores a snapshot and the time', async () => {
    const {getQuote} = await renderQuote();
    await pressButton(FINALISE);
    expect(getQuote()).toMatchObject({
      status: 'finalised',
      finalisedAt: expect.any(String),
      snapshot: {total: 1200},
    });
  });

  test('a later price change does not alter a quoted total', async () => {
    const context = await renderQuote();
    await pressButton('Mark as quoted');
    await changeBasinPrice(context, 600);
    expect(getTotal('£1,200.00')).toBeOnTheScreen();
  });

  test('a later currency change does not alter a quoted total', async () => {
    const {store, dispatch} = await renderQuote();
    await pressButton('Mark as quoted');
    await dispatch(
      writeRecords([
        putRecord('userSettings', {
          ...selectUserSettings(store.getState()),
          currency: 'EUR',
        }),
      ]),
    );
    expect(getTotal('£1,200.00')).toBeOnTheScreen();
  });

  test('finalising a quoted project keeps the quoted prices', async () => {
    const context = await renderQuote();
    await pressButton('Mark as quoted');
    await changeBasinPrice(context, 600);
    await pressButton(FINALISE);
    expect(context.getQuote()).toMatchObject({
      status: 'finalised',
      snapshot: {total: 1200},
    });
  });

  test('requoting takes the current prices', async () => {
    const context = await renderQuote();
    await pressButton('Mark as quoted');
    await changeBasinPrice(context, 600);
    await pressButton('Requote at today’s prices');
    expect(getTotal('£1,440.00')).toBeOnTheScreen();
  });

  test('a line quoted without a price can take the price that the catalogue has since gained', async () => {
    const context = await renderQuote(buildBasinDesign({unitPrice: null}));
    await pressButton('Mark as quoted');
    await changeBasinPrice(context, 500);
    await pressButton('Set price');
    await pressButton('Save price');
    expect(getTotal('£1,200.00')).toBeOnTheScreen();
  });

  test('editing the discount returns a finalised quote to draft', async () => {
    const {getQuote} = await renderQuote();
    await pressButton(FINALISE);
    await typeText('Discount', '5');
    expect(getQuote()).toMatchObject({
      status: 'draft',
      finalisedAt: null,
      snapshot: null,
    });
  });

  test('an offline quote says that it has to upload before printing', async () => {
    await renderQuote();
    await pressButton(FINALISE);
    expect(
      screen.getByText(
        /^Once this quote has uploaded.*https:\/\/api.plumbline.invalid\/desktop$/,
      ),
    ).toBeOnTheScreen();
  });

  test('a read-only account cannot edit or finalise', async () => {
    await renderQuote(buildBasinDesign(), {isReadOnly: true});
    expect(screen.queryByRole('button', {name: FINALISE})).toBeNull();
    expect(screen.queryByRole('button', {name: 'Add a line'})).toBeNull();
  });
});

describe('checks before finalising', () => {
  const buildOverlappingDesign = () =>
    buildBasinDesign({secondBasin: {offsetMm: 300}});

  test('a conflict blocks finalising', async () => {
    await renderQuote(buildOverlappingDesign());
    await pressButton(FINALISE);
    expect(screen.getByText('Basin overlaps Basin.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /finalise/i})).toBeNull();
  });

  test('the remedy for a conflict opens its item on the plan', async () => {
    const {getCurrentRoute} = await renderQuote(buildOverlappingDesign());
    await pressButton(FINALISE);
    await pressButton('Move it on the plan');
    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.PLANNER,
      params: {placementId: expect.any(String)},
    });
  });

  test('a price set during the check reaches the catalogue and the snapshot', async () => {
    const {design, store, getQuote} = await renderQuote(
      buildBasinDesign({unitPrice: null}),
    );
    await pressButton('Mark as quoted');
    await pressButton(FINALISE);
    fireEvent.press(
      within(screen.getByLabelText('Before you order')).getByRole('button', {
        name: 'Set price',
      }),
    );
    await typeText('Price each, before tax', '50');
    await pressButton('Save price');
    await pressButton('Finalise');
    expect(
      selectProductsById(store.getState())[
        findProduct(design, 'basinPedestal').id
      ].unitPrice,
    ).toBe(50);
    expect(getQuote().snapshot.subtotal).toBe(100);
  });

  test('the default action orders the tiles that the layout needs', async () => {
    const {getQuote} = await renderQuote(buildPricedDesign(SHORTFALL_SPEC));
    await pressButton(FINALISE);
    expect(
      screen.getByText('With the extra tiles, the total is £370.80.'),
    ).toBeOnTheScreen();
    await pressButton('Add the tiles and finalise');
    expect(getQuote()).toMatchObject({
      status: 'finalised',
      snapshot: {total: 370.8, lines: [{quantity: 6}]},
    });
  });
});
