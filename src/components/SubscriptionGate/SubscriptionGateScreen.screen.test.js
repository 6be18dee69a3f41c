import {act, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {saveSession} from 'store/persistence/deviceStorage';
import {selectSessionPhase} from 'store/session/selectors';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {launchStore, TEST_USER} from '../../../dev/testing/createSignedInStore';
import {pressButton} from '../../../dev/testing/pressButton';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {stubApi} from '../../../dev/testing/stubApi';
import {SubscriptionGateScreen} from './SubscriptionGateScreen';

/** Renders the gate of an account that this device has not checked before. */
async function renderGate({
  isTimingOut = false,
  syncResponse = {status: 503},
} = {}) {
  stubApi({'GET /sync': () => syncResponse});
  const services = createFakeServices();
  services.subscription.setStatus({
    status: 'expired',
    expiresAt: '2026-03-02T12:00:00.000Z',
  });
  services.subscription.setIsTimingOut(isTimingOut);
  await saveSession(services.storage, {user: TEST_USER, token: 'test-token'});
  const store = await launchStore(services);
  renderScreen(SubscriptionGateScreen, {
    routeName: ROUTES.SUBSCRIPTION_GATE,
    store,
    services,
  });
  await act(async () => {});
  return {
    subscription: services.subscription,
    getPhase: () => selectSessionPhase(store.getState()),
  };
}

test('an ended subscription shows its date and says that projects are kept', async () => {
  await renderGate();

  expect(await screen.findByText(/ended on 2 March 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/Your projects are kept/)).toBeOnTheScreen();
});

test('a purchase opens the gate', async () => {
  const {getPhase} = await renderGate();

  await pressButton('Subscribe');

  await waitFor(() => expect(getPhase()).toBe('ready'));
});

test.each([
  ['refused', /payment was declined/],
  ['cancelled', /Nothing was charged/],
])(
  'a %s purchase is explained, and the gate stays closed',
  async (outcome, expectedText) => {
    const {subscription, getPhase} = await renderGate();
    subscription.setPurchaseOutcome(outcome);

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getPhase()).toBe('gated');
  },
);

test('a restore that finds nothing says so', async () => {
  await renderGate();

  await pressButton('Restore purchase');

  expect(
    await screen.findByText(/found no active subscription/),
  ).toBeOnTheScreen();
});

test('after a first check that timed out, trying again opens the gate', async () => {
  const {subscription, getPhase} = await renderGate({isTimingOut: true});
  await screen.findByText('We couldn’t check your subscription');
  subscription.setIsTimingOut(false);
  subscription.setStatus({status: 'active'});

  await pressButton('Try again');

  await waitFor(() => expect(getPhase()).toBe('ready'));
});

test('an expired token asks for the password', async () => {
  await renderGate({syncResponse: {status: 401, data: {code: 'unauthorized'}}});

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
