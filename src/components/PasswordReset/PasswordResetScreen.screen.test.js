import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {selectUser} from 'store/session/selectors';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  buildSessionResponse,
  launchStore,
  TEST_USER,
} from '../../../dev/testing/createSignedInStore';
import {pressButton} from '../../../dev/testing/pressButton';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {stubApi} from '../../../dev/testing/stubApi';
import {PasswordResetScreen} from './PasswordResetScreen';

async function renderReset({
  isNewAccount,
  confirmation = {data: buildSessionResponse()},
}) {
  const requests = stubApi({
    'POST /auth/reset': () => ({status: 204}),
    'POST /auth/reset/confirm': () => confirmation,
  });
  const services = createFakeServices();
  services.network.setIsOnline(false);
  const store = await launchStore(services);
  const params = {email: TEST_USER.email, isNewAccount};
  renderScreen(PasswordResetScreen, {
    routeName: ROUTES.PASSWORD_RESET,
    params,
    store,
    services,
  });
  return {store, requests};
}

async function submitNewPassword(code, password) {
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), password);
  await pressButton('Save password and sign in');
}

test('sending a code does not say whether the account exists', async () => {
  await renderReset({isNewAccount: false});

  await pressButton('Send code');

  expect(
    await screen.findByText(/If sam@example.com has an account/),
  ).toBeOnTheScreen();
});

test('a new account sets its password with a pasted code, without requesting another', async () => {
  const {store, requests} = await renderReset({isNewAccount: true});

  await submitNewPassword('1234 5678 ', 'a long password');

  await waitFor(() => expect(selectUser(store.getState())).toEqual(TEST_USER));
  expect(requests).toMatchObject([
    {route: 'POST /auth/reset/confirm', body: {code: '12345678'}},
  ]);
});

test('a short password uses up no attempt at the code', async () => {
  const {requests} = await renderReset({isNewAccount: true});

  await submitNewPassword('12345678', 'short');

  expect(
    await screen.findByText('Use at least 10 characters.'),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a wrong code is explained beside its field', async () => {
  await renderReset({
    isNewAccount: true,
    confirmation: {status: 400, data: {code: 'invalidResetCode'}},
  });

  await submitNewPassword('12345678', 'a long password');

  expect(
    await screen.findByText(/That code is wrong or has run out/),
  ).toBeOnTheScreen();
});
