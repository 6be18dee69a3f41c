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
import {SignInScreen} from './SignInScreen';

async function renderSignIn(handleSignIn) {
  const requests = stubApi({'POST /auth/login': handleSignIn});
  const services = createFakeServices();
  services.network.setIsOnline(false);
  const store = await launchStore(services);
  const navigation = renderScreen(SignInScreen, {
    routeName: ROUTES.SIGN_IN,
    store,
    services,
  });
  return {store, requests, ...navigation};
}

async function submitCredentials(email, password) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

test('signing in opens the account, and trims the address but not the password', async () => {
  const {store, requests} = await renderSignIn(() => ({
    data: buildSessionResponse(),
  }));

  await submitCredentials(' sam@example.com ', ' secret ');

  await waitFor(() => expect(selectUser(store.getState())).toEqual(TEST_USER));
  expect(requests[0].body).toEqual({
    email: 'sam@example.com',
    password: ' secret ',
  });
});

test('empty fields show their errors and send nothing', async () => {
  const {requests} = await renderSignIn();

  await submitCredentials('', '');

  expect(
    await screen.findByText('Enter your e-mail address.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  [
    'wrong credentials',
    {status: 401, data: {code: 'invalidCredentials'}},
    /don’t match/,
  ],
  ['a timeout', {isTimeout: true}, /too long to answer. Please try again/],
  [
    'a rate limit',
    {status: 429, data: {code: 'rateLimited', retryAfterSeconds: 540}},
    /Try again in 9 minutes/,
  ],
  ['a server fault', {status: 502, data: ''}, /isn’t available/],
])(
  '%s is explained inline, and the typed text stays',
  async (description, response, expectedText) => {
    await renderSignIn(() => response);

    await submitCredentials('sam@example.com', 'secret');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  },
);

test('a second attempt is sent after a timeout', async () => {
  const {requests} = await renderSignIn(() => ({isTimeout: true}));
  await submitCredentials('sam@example.com', 'secret');
  await screen.findByText(/too long to answer/);

  await pressButton('Sign in');

  await waitFor(() => expect(requests).toHaveLength(2));
});

test('the password reset receives the typed address', async () => {
  const {getCurrentRoute} = await renderSignIn();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'sam@example.com');

  await pressButton('Forgot your password?');

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.PASSWORD_RESET,
    params: {email: 'sam@example.com'},
  });
});
