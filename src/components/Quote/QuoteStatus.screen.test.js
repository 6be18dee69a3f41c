import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {writeRecords} from 'store/records/actions';
import {selectProductsById, selectUserSettings} from 'store/records/selectors';
import {
  buildPricedDesign,
  findProduct,
  SHORTFALL_SPEC,
} from '../../../dev/testing/pricingBuilders';
import {buildBasinDesign, renderQuote} from '../../../dev/testing/renderQuote';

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

  test('a second tap where the button was keeps the quote finalised', async () => {
    const {getQuote} = await renderQuote();
    await pressButton(FINALISE);
    await pressButton('Return to draft');
    expect(getQuote().status).toBe('finalised');
  });

  test('returning to draft discards the snapshot once confirmed', async () => {
    const {getQuote} = await renderQuote();
    await pressButton('Mark as quoted');
    await pressButton('Return to draft');
    const dialog = within(screen.getByLabelText('Return this quote to draft?'));
    await act(async () =>
      fireEvent.press(dialog.getByRole('button', {name: 'Return to draft'})),
    );
    expect(getQuote()).toMatchObject({status: 'draft', snapshot: null});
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
