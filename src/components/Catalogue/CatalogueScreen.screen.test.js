import {act, fireEvent, screen} from '@testing-library/react-native';
import {createProduct} from 'domain/catalogue/productEdits';
import {getImagePath, getTextureImageId} from 'domain/imageFiles';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {writeRecords} from 'store/records/actions';
import {selectProducts} from 'store/records/selectors';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildDesignFromSpec} from '../../../dev/demo/buildDesignFromSpec';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {CatalogueScreen} from './CatalogueScreen';

const BATH = {
  ...createProduct('bath'),
  name: 'Étoile bath',
  code: 'ET-17',
  supplier: 'Acme',
  unitPrice: 400,
  costPrice: 250,
};

const BATH_DESIGN = buildDesignFromSpec(
  {
    wallLengthsMm: [1800, 1800, 1800, 1800],
    items: [{shapeId: BATH.shapeId, wall: 0, offsetMm: 0}],
  },
  [BATH],
);

async function renderCatalogue(storeOptions) {
  const {store, services} = await createSignedInStore({
    changes: [putRecord('product', BATH)],
    ...storeOptions,
  });
  const navigation = renderScreen(CatalogueScreen, {
    store,
    services,
    routeName: ROUTES.CATALOGUE,
  });
  const findProduct = name =>
    selectProducts(store.getState()).find(product => product.name === name);
  return {...navigation, store, services, findProduct};
}

const pressButton = name =>
  act(async () =>
    fireEvent.press(screen.getAllByRole('button', {name}).at(-1)),
  );
const pressRadio = name =>
  act(async () => fireEvent.press(screen.getByRole('radio', {name})));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const openBath = () => pressButton(/^Étoile bath, /);

async function startProduct(category, name) {
  await pressButton(category);
  await pressButton('Add product');
  await typeText('Name', name);
}

test('search ignores accents and case', async () => {
  await renderCatalogue();
  await typeText('Search name, code or supplier', 'ETOILE');
  expect(screen.getAllByRole('button', {name: /×/})).toHaveLength(1);
});

describe('adding', () => {
  test('a product is saved with its fields', async () => {
    const {findProduct} = await renderCatalogue();
    await startProduct('Basin', 'Oval basin');
    await typeText('Price before tax', '12,50');
    await typeText('Code', 'OV-1');
    await typeText('Width', '480');
    await pressRadio('Sage');
    await pressButton('Save product');
    expect(findProduct('Oval basin')).toMatchObject({
      category: 'basin',
      code: 'OV-1',
      unitPrice: 12.5,
      widthMm: 480,
      colour: '#9DB3A0',
    });
  });

  test('choosing a shape fills in only the sizes that were not typed', async () => {
    await renderCatalogue();
    await startProduct('Bath', 'Big bath');
    await typeText('Width', '1850');
    await pressRadio('Double-ended bath');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1850');
    expect(screen.getByLabelText('Depth')).toHaveDisplayValue('800');
  });

  test('a tile stores its width and height as its tile size', async () => {
    const {findProduct} = await renderCatalogue();
    await startProduct('Tiles', 'Plank');
    await typeText('Width', '1200');
    await pressButton('Save product');
    expect(findProduct('Plank')).toMatchObject({
      tileWidthMm: 1200,
      tileHeightMm: 300,
      tilesPerBox: 8,
    });
  });

  test('a tile priced per box needs its tiles per box', async () => {
    await renderCatalogue();
    await startProduct('Tiles', 'Plank');
    await typeText('Tiles per box', '');
    await pressButton('Save product');
    expect(screen.getByText(/^Enter the tiles per box/)).toBeOnTheScreen();
  });

  test('a tile size of zero is explained beside the field', async () => {
    await renderCatalogue();
    await startProduct('Tiles', 'Plank');
    await typeText('Height', '0');
    await pressButton('Save product');
    expect(screen.getByText('Enter 1 to 20000 mm.')).toBeOnTheScreen();
  });

  test('a separator in a length is refused, not dropped', async () => {
    await renderCatalogue();
    await startProduct('Bath', 'Big bath');
    await typeText('Width', '1.8');
    await pressButton('Save product');
    expect(screen.getByText(/^Use whole millimetres/)).toBeOnTheScreen();
  });

  test('a supplier cannot have one code twice', async () => {
    await renderCatalogue();
    await startProduct('Bath', 'Big bath');
    await typeText('Code', 'et-17');
    await typeText('Supplier', 'ACME');
    await pressButton('Save product');
    expect(
      screen.getByText('Étoile bath already has this code and supplier.'),
    ).toBeOnTheScreen();
  });

  test('a duplicate keeps everything but the code', async () => {
    const {findProduct} = await renderCatalogue();
    await openBath();
    await pressButton('Duplicate');
    await pressButton('Save product');
    expect(findProduct('Étoile bath (copy)')).toMatchObject({
      code: '',
      supplier: 'Acme',
      unitPrice: 400,
    });
  });
});

describe('editing', () => {
  test('the cost price is hidden until it is requested', async () => {
    await renderCatalogue();
    await openBath();
    expect(screen.queryByDisplayValue('250.00')).toBeNull();
    await pressButton('Show cost price');
    expect(screen.getByLabelText('Cost price')).toHaveDisplayValue('250.00');
  });

  test('saving keeps a hidden cost price', async () => {
    const {findProduct} = await renderCatalogue();
    await openBath();
    await typeText('Price before tax', '450');
    await pressButton('Save product');
    expect(findProduct(BATH.name)).toMatchObject({
      unitPrice: 450,
      costPrice: 250,
    });
  });

  test('saving keeps a price that arrived while the form was open', async () => {
    const {store, findProduct} = await renderCatalogue();
    await openBath();
    await typeText('Name', 'Renamed');
    await act(async () =>
      store.dispatch(
        writeRecords([putRecord('product', {...BATH, unitPrice: 440})]),
      ),
    );
    await pressButton('Save product');
    expect(findProduct('Renamed').unitPrice).toBe(440);
  });

  test('opening another product with unsaved changes asks first', async () => {
    await renderCatalogue();
    await openBath();
    await typeText('Name', 'Renamed');
    await pressButton(/^Compact bath, /);
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('leaving the screen with unsaved changes waits for the answer', async () => {
    const {getCurrentRoute, navigationRef} = await renderCatalogue();
    await openBath();
    await typeText('Name', 'Renamed');
    act(() => navigationRef.goBack());
    expect(getCurrentRoute().name).toBe(ROUTES.CATALOGUE);
    await pressButton('Discard');
    expect(getCurrentRoute().name).toBe(ROUTES.PROJECTS);
  });

  test('a size that no longer fits shows the project and the conflict before saving', async () => {
    const {findProduct} = await renderCatalogue({designs: [BATH_DESIGN]});
    await openBath();
    await typeText('Width', '1900');
    await pressButton('Save product');
    expect(screen.getByText('Hartley · Family bathroom')).toBeOnTheScreen();
    expect(
      screen.getByText('Étoile bath passes through a wall.'),
    ).toBeOnTheScreen();
    await pressButton('Save anyway');
    expect(findProduct(BATH.name).widthMm).toBe(1900);
  });

  test('a read-only account cannot add or save', async () => {
    await renderCatalogue({isReadOnly: true});
    await openBath();
    expect(
      screen.queryByRole('button', {name: /^(Add|Save) product$/}),
    ).toBeNull();
  });
});

describe('photos', () => {
  async function addPhoto(pickPhoto, prepareServices) {
    const services = createFakeServices({photoPicker: {pickPhoto}});
    prepareServices?.(services);
    const context = await renderCatalogue({services});
    await openBath();
    await pressButton('Camera');
    return context;
  }

  test('a photo is stored on the device when the product is saved', async () => {
    const {services, findProduct} = await addPhoto(
      async () => 'file:///cache/photo.jpg',
    );
    await pressButton('Save product');
    expect(
      services.files.exists(
        getImagePath(getTextureImageId(findProduct(BATH.name))),
      ),
    ).toBe(true);
  });

  test('a photo that cannot be stored keeps the form open and says so', async () => {
    const {services} = await addPhoto(
      async () => 'file:///cache/photo.jpg',
      ({files}) =>
        jest.spyOn(files, 'importFile').mockRejectedValue(new Error('ENOSPC')),
    );
    await pressButton('Save product');
    expect(services.notifier.toasts).toMatchObject([{type: 'error'}]);
    expect(
      screen.getByRole('button', {name: 'Remove photo'}),
    ).toBeOnTheScreen();
  });

  test('a refused camera permission offers the device settings', async () => {
    await addPhoto(() => Promise.reject({code: 'permission'}));
    expect(
      screen.getByRole('button', {name: 'Open device settings'}),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('an unused product is deleted after a confirmation', async () => {
    const {findProduct} = await renderCatalogue();
    await openBath();
    await pressButton('Delete');
    await act(async () => fireEvent.press(screen.getByText('Delete')));
    expect(findProduct(BATH.name)).toBeUndefined();
  });

  test('a placed product lists its projects instead', async () => {
    await renderCatalogue({designs: [BATH_DESIGN]});
    await openBath();
    await pressButton('Delete');
    expect(screen.getByRole('button', {name: /Hartley/})).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
  });
});
