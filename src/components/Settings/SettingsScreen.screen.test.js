import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {ROUTES} from 'navigation/routes';
import {setPreference} from 'store/preferences/slice';
import {PAIRED_RANGEFINDER_KEY} from 'store/rangefinder/selectors';
import {rejectRecords} from 'store/records/actions';
import {selectUserSettings} from 'store/records/selectors';
import {
  selectIsTokenExpired,
  selectSessionPhase,
  selectToken,
} from 'store/session/selectors';
import {expireToken} from 'store/session/slice';
import {selectPendingCount, selectPendingVersions} from 'store/sync/selectors';
import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {buildSessionResponse} from '../../../dev/testing/createSignedInStore';
import {pressButton} from '../../../dev/testing/pressButton';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {stubApi} from '../../../dev/testing/stubApi';
import {SettingsScreen} from './SettingsScreen';

const HOUR_MS = 60 * 60 * 1000;

async function renderSettings(options) {
  stubApi({
    'POST /auth/login': () => ({
      data: {...buildSessionResponse(), token: 'next-token'},
    }),
  });
  const context = await createProjectStore(options);
  const navigation = renderScreen(SettingsScreen, {
    routeName: ROUTES.SETTINGS,
    ...context,
  });
  await act(async () => {});
  return {...context, ...navigation};
}

async function typeText(label, text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

describe('fields', () => {
  test('save without a button', async () => {
    const {select} = await renderSettings();

    await typeText('Company name', 'Ashby Bathrooms');
    await typeText('Default tax rate', '13,5');

    expect(select(selectUserSettings)).toMatchObject({
      companyName: 'Ashby Bathrooms',
      defaultTaxRate: 13.5,
    });
  });

  test('refuse a rate above 100 and keep the stored one', async () => {
    const {select} = await renderSettings();

    await typeText('Default tax rate', '150');

    expect(screen.getByText('Enter 0 to 100%.')).toBeOnTheScreen();
    expect(select(selectUserSettings).defaultTaxRate).toBe(20);
  });

  test('are disabled in read-only mode, under its banner', async () => {
    await renderSettings({isReadOnly: true});

    expect(screen.getByLabelText('Company name')).toHaveProp('readOnly', true);
    expect(screen.getAllByText(/^Read-only\./)).not.toHaveLength(0);
  });
});

test('the paired rangefinder is named, and its row opens pairing', async () => {
  const {store, getCurrentRoute} = await renderSettings();
  const value = {deviceId: 'laser', name: 'DISTO D2'};
  await act(async () =>
    store.dispatch(setPreference({key: PAIRED_RANGEFINDER_KEY, value})),
  );

  await pressButton(/DISTO D2/);

  expect(getCurrentRoute().name).toBe(ROUTES.RANGEFINDER_PAIRING);
});

test('grace shows the time left', async () => {
  const {services} = await renderSettings();

  services.clock.advance(29.5 * HOUR_MS);
  await act(async () => services.appState.setIsActive(true));

  expect(screen.getAllByText(/keep editing for 42 hours/)).toHaveLength(2);
});

test('the first day of grace shows the time left without a banner', async () => {
  const {services} = await renderSettings();

  services.clock.advance(1.5 * HOUR_MS);
  await act(async () => services.appState.setIsActive(true));

  expect(screen.getByText('70 hours left offline')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a rejected change is listed with its reason, and can be discarded', async () => {
  const {store, select, editBath, getBath} = await renderSettings();
  await act(async () => {
    editBath({xMm: 100});
    const [version] = select(selectPendingVersions);
    store.dispatch(
      rejectRecords([{...version, rejection: {code: 'invalidRequest'}}]),
    );
  });
  expect(screen.getByText('Item · Hartley')).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(getBath().xMm).toBe(0);
});

test('signing out says that pending changes are kept', async () => {
  const {select, editBath} = await renderSettings();
  await act(async () => editBath({xMm: 100}));

  await pressButton('Sign out');
  expect(
    screen.getByText(/1 change hasn’t synced yet. It stays on this device/),
  ).toBeOnTheScreen();
  await pressButton('Sign out');

  await waitFor(() => expect(select(selectSessionPhase)).toBe('signedOut'));
});

test('signing out first ends the edit of the focused field', async () => {
  await renderSettings();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Sign out');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a failed device write is shown until a retry succeeds', async () => {
  const {services, editBath} = await renderSettings();
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));
  await act(async () => editBath({xMm: 100}));
  expect(
    screen.getByText(/couldn’t be saved on this device/),
  ).toBeOnTheScreen();

  await pressButton('Try again');

  expect(
    screen.getByText('Offline · 1 change saved on this device'),
  ).toBeOnTheScreen();
});

test('an expired token is replaced by entering the password, and pending work stays', async () => {
  const {store, services, select, editBath} = await renderSettings();
  await act(async () => {
    editBath({xMm: 100});
    store.dispatch(expireToken(select(selectToken)));
    services.network.setIsOnline(true);
  });

  await pressButton('Enter password');
  await typeText('Password', 'a long password');
  await pressButton('Continue');

  await waitFor(() => expect(select(selectIsTokenExpired)).toBe(false));
  expect([select(selectToken), select(selectPendingCount)]).toEqual([
    'next-token',
    1,
  ]);
});
