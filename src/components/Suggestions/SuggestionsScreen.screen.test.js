import {act, screen, userEvent} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {undoDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {SuggestionsScreen} from './SuggestionsScreen';

async function renderSuggestions(widthMm, depthMm) {
  const design = buildDemoDesign({
    wallLengthsMm: [widthMm, depthMm, widthMm, depthMm],
  });
  const {store, services} = await createSignedInStore({designs: [design]});
  const {projectId} = design;
  renderScreen(SuggestionsScreen, {
    routeName: ROUTES.SUGGESTIONS,
    params: {projectId},
    store,
    services,
  });
  return {
    store,
    projectId,
    getItems: () => selectDesign(store.getState(), projectId).items,
  };
}

const getCheckbox = name => screen.getByRole('checkbox', {name});
const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

test('ticking Basin clears Vanity', async () => {
  await renderSuggestions(2400, 1900);
  await userEvent.press(getCheckbox('Basin'));
  expect(getCheckbox('Vanity')).not.toBeChecked();
});

test('a chosen layout furnishes the room', async () => {
  const {getItems} = await renderSuggestions(2400, 1900);
  await pressButton('Show layouts');
  await pressButton('Use layout 1');
  expect(getItems().map(item => item.category)).toEqual(
    expect.arrayContaining(['bath', 'wc', 'vanity', 'radiator']),
  );
});

test('one undo removes the whole layout', async () => {
  const {store, projectId, getItems} = await renderSuggestions(2400, 1900);
  await pressButton('Show layouts');
  await pressButton('Use layout 1');
  act(() => store.dispatch(undoDesignEdit(projectId)));
  expect(getItems()).toEqual([]);
});

test('a bath that does not fit is named', async () => {
  await renderSuggestions(1400, 1400);
  await userEvent.press(getCheckbox('Bath'));
  await pressButton('Show layouts');
  expect(
    await screen.findByText(/There isn’t room for the bath/),
  ).toBeOnTheScreen();
});
