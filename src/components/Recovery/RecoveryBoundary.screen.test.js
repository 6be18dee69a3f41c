import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {uncaughtErrors} from 'services/uncaughtErrors';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {pressButton} from '../../../dev/testing/pressButton';
import {renderWithProviders} from '../../../dev/testing/renderScreen';
import {RecoveryBoundary} from './RecoveryBoundary';

const {ErrorUtils} = global;
const defaultHandler = jest.fn();

function FailingContent() {
  throw new Error('Rendering failed');
}

async function renderBoundary(content = <Text>Content</Text>) {
  renderWithProviders(
    <RecoveryBoundary>{content}</RecoveryBoundary>,
    await createSignedInStore({services: createFakeServices({uncaughtErrors})}),
  );
}

function reportFatalError() {
  act(() => ErrorUtils.reportFatalError(new Error('Event handler failed')));
}

beforeEach(() => ErrorUtils.setGlobalHandler(defaultHandler.mockClear()));

test('an error in rendering shows the recovery screen', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderBoundary(<FailingContent />);
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('an error outside rendering shows the recovery screen', async () => {
  await renderBoundary();
  reportFatalError();
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('an error outside rendering is logged as not fatal', async () => {
  await renderBoundary();
  reportFatalError();
  expect(defaultHandler.mock.calls).toEqual([[expect.any(Error), false]]);
});

test('the recovery screen leads back to the app', async () => {
  await renderBoundary();
  reportFatalError();
  await pressButton('Back to Projects');
  expect(screen.getByText('Content')).toBeVisible();
});
