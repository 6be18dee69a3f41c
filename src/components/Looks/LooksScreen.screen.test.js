import {act, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {undoDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {pressButton} from '../../../dev/testing/pressButton';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {LooksScreen} from './LooksScreen';

async function renderLooks({isReadOnly} = {}) {
  const design = buildDemoDesign({wallLengthsMm: [2400, 1900, 2400, 1900]});
  const {projectId} = design;
  const {store, services} = await createSignedInStore({
    designs: [design],
    isReadOnly,
  });
  return {
    ...renderScreen(LooksScreen, {
      routeName: ROUTES.LOOKS,
      params: {projectId},
      store,
      services,
    }),
    undoEdit: () => act(() => store.dispatch(undoDesignEdit(projectId))),
    getTileAreas: () => selectDesign(store.getState(), projectId).tileAreas,
  };
}

test('one tap tiles the floor and all four walls', async () => {
  const {getTileAreas} = await renderLooks();
  await pressButton(/^Spa:/);
  expect(getTileAreas()).toHaveLength(5);
});

test('choosing a style preset leaves the screen', async () => {
  const {getCurrentRoute} = await renderLooks();
  await pressButton(/^Spa:/);
  expect(getCurrentRoute().name).not.toBe(ROUTES.LOOKS);
});

test('one undo removes the whole style preset', async () => {
  const {getTileAreas, undoEdit} = await renderLooks();
  await pressButton(/^Spa:/);
  undoEdit();
  expect(getTileAreas()).toEqual([]);
});

test('a read-only account cannot apply a style preset', async () => {
  await renderLooks({isReadOnly: true});
  expect(screen.getByRole('button', {name: /^Spa:/})).toBeDisabled();
});
