import {act, screen, userEvent} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {SCAN_DURATION_MS} from 'store/rangefinder/saga';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {RangefinderPairingScreen} from './RangefinderPairingScreen';

async function renderPairing(fault = null) {
  const {store, services} = await createSignedInStore();
  services.rangefinder.setFault(fault);
  renderScreen(RangefinderPairingScreen, {
    routeName: ROUTES.RANGEFINDER_PAIRING,
    store,
    services,
  });
  await act(async () => {});
  return services.rangefinder;
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

test('a paired laser can be tried out', async () => {
  const rangefinder = await renderPairing();
  await pressButton('Pair DISTO D2. Strong signal');
  act(() => rangefinder.sendReading('2.450m'));
  expect(screen.getByText('2450 mm')).toBeVisible();
});

test('forgetting the laser starts a new search', async () => {
  await renderPairing();
  await pressButton(/^Pair DISTO D2/);
  await pressButton('Forget this laser');
  expect(screen.getByText('Looking for lasers…')).toBeVisible();
});

test('a denied permission links to settings', async () => {
  const rangefinder = await renderPairing('permissionDenied');
  await pressButton('Open settings');
  expect(rangefinder.openedSettings).toEqual(['permissionDenied']);
});

test('the search can be repeated once Bluetooth is on', async () => {
  const rangefinder = await renderPairing('bluetoothOff');
  expect(screen.getByText('Bluetooth is off')).toBeVisible();
  rangefinder.setFault(null);
  await pressButton('Try again');
  expect(screen.getByText('DISTO D2')).toBeVisible();
});

test('a search that finds nothing says what to check', async () => {
  await renderPairing('nothingFound');
  await act(() => jest.advanceTimersByTimeAsync(SCAN_DURATION_MS));
  expect(screen.getByText('No laser found')).toBeVisible();
});

test('an unsupported device is named in the message', async () => {
  await renderPairing();
  await pressButton('Show 1 other device');
  await pressButton(/^Pair Site radio/);
  expect(
    screen.getByText(/^Site radio isn’t a laser that Plumbline can read/),
  ).toBeVisible();
});

test('a failed connection says what to do', async () => {
  await renderPairing('connectionFailed');
  await pressButton(/^Pair DISTO D2/);
  expect(screen.getByText(/^Couldn’t connect to DISTO D2/)).toBeVisible();
});
