import {act, screen, userEvent, within} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {undoDesignEdit} from 'store/design/actions';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {setKeyboardHeight} from '../../../dev/testing/keyboard';
import {
  enterText,
  enterWallLengths,
  press,
  renderWizard,
} from '../../../dev/testing/roomWizard';

const getNextButton = () => screen.getByRole('button', {name: 'Next'});

async function startRoom(shapePattern, lengthsMm, options) {
  const wizard = await renderWizard(options);
  await press(shapePattern, 'radio');
  enterWallLengths(lengthsMm);
  return wizard;
}

describe('a new room', () => {
  test('is saved with its door, and the Planner opens', async () => {
    const {getDesign, getCurrentRoute} = await startRoom(
      /^Rectangle/,
      [2500, 1800],
    );
    await press('Add a door');
    await press('Outwards', 'radio');
    await press('Done');
    await press('Next');
    await press('Start planning');
    expect(getDesign()).toMatchObject({
      room: {shape: 'rectangle', closed: true, ceilingHeightMm: 2400},
      openings: [{widthMm: 762, swing: 'outwards'}],
    });
    expect(getCurrentRoute().name).toBe(ROUTES.PLANNER);
  });

  test('without a door offers to add one at review', async () => {
    await startRoom(/^Rectangle/, [2500, 1800]);
    await press('Next');
    await press('Add a door');
    expect(screen.getByRole('heading', {name: 'Door on wall C'})).toBeVisible();
  });

  test('shows the limits of a wall that is too short', async () => {
    await startRoom(/^Rectangle/, [2500, 250]);
    expect(await screen.findByText('Enter 300 to 20000 mm.')).toBeVisible();
    expect(getNextButton()).toBeDisabled();
  });

  test('says by how much a door overruns its wall', async () => {
    await startRoom(/^Rectangle/, [2500, 1800]);
    await press('Add a door');
    enterText('From left corner', 1800);
    expect(
      await screen.findByText(
        'It runs 62 mm past the end of the wall.',
        {},
        {timeout: 2000},
      ),
    ).toBeVisible();
  });

  test('keeps what was entered when the wizard is left', async () => {
    const {reopen} = await startRoom(/^Rectangle/, [2500]);
    reopen();
    expect(screen.getByLabelText('Wall A')).toHaveDisplayValue('2500');
  });

  test('can be auto-adjusted, after the new length is shown', async () => {
    await startRoom(/^Custom shape/, [2500, 1800, 2500, 1750]);
    await press('Auto-adjust wall D');
    expect(screen.getByText('1750 mm → 1800 mm')).toBeOnTheScreen();
    await press('Adjust wall');
    expect(getNextButton()).toBeEnabled();
  });

  test('keeps the auto-adjust dialog open when the keyboard closes', async () => {
    await startRoom(/^Custom shape/, [2500, 1800, 2500, 1750]);
    setKeyboardHeight(300);
    await press('Auto-adjust wall D');
    setKeyboardHeight(0);
    expect(screen.getByText('1750 mm → 1800 mm')).toBeOnTheScreen();
  });

  test('can be entered as lengths and turns', async () => {
    await startRoom(/^Custom shape/, []);
    await press('Add a wall');
    await press('Add a wall');
    enterWallLengths([3000, 1000, 2000, 2000, 1000, 3000]);
    await userEvent.press(
      within(screen.getByLabelText('Turn after wall C')).getByRole('radio', {
        name: 'Left',
      }),
    );
    await press('Next');
    expect(
      screen.getByText('The room is closed: all 6 walls meet.'),
    ).toBeVisible();
  });

  test('opens pairing from Measure when no laser is connected', async () => {
    const {getCurrentRoute} = await startRoom(/^Rectangle/, []);
    await press('Measure Wall B');
    expect(getCurrentRoute().name).toBe(ROUTES.RANGEFINDER_PAIRING);
  });
});

describe('with a laser', () => {
  test('three readings measure a rectangle without a touch', async () => {
    const {sendReading, getDesign} = await startRoom(/^Rectangle/, [], {
      isPaired: true,
    });
    ['2.450m', '1900mm', '2,380m'].forEach(sendReading);
    await press('Next');
    await press('Start planning');
    const {walls, ceilingHeightMm} = getDesign().room;
    expect(walls.slice(0, 2)).toMatchObject([
      {lengthMm: 2450, source: 'rangefinder'},
      {lengthMm: 1900, source: 'rangefinder'},
    ]);
    expect(ceilingHeightMm).toBe(2380);
  });

  test('a reading goes to the field whose Measure button was pressed', async () => {
    const {sendReading} = await startRoom(/^Rectangle/, [], {isPaired: true});
    await press('Measure Ceiling height');
    sendReading('2.600m');
    expect(screen.getByLabelText('Ceiling height')).toHaveDisplayValue('2600');
  });

  test('tapping a mirrored wall arms the field of its opposite', async () => {
    await startRoom(/^Rectangle/, [], {isPaired: true});
    await press('Wall D on the plan');
    expect(
      screen.getByRole('button', {name: 'Waiting for a reading for Wall B'}),
    ).toBeVisible();
  });

  test('a reading out of range leaves the value as it was', async () => {
    const {sendReading} = await startRoom(/^Rectangle/, [2500], {
      isPaired: true,
    });
    sendReading('0.120m');
    expect(screen.getByText('Reading out of range')).toBeVisible();
    expect(screen.getByLabelText('Wall A')).toHaveDisplayValue('2500');
  });

  test('a test reading on the pairing screen does not reach the wizard', async () => {
    const {sendReading, navigationRef} = await startRoom(/^Rectangle/, [], {
      isPaired: true,
    });
    await press('DISTO D2 connected');
    sendReading('2.450m');
    act(() => navigationRef.goBack());
    expect(screen.getByLabelText('Wall A')).toHaveDisplayValue('');
  });
});

describe('a furnished room', () => {
  test('warns of items that no longer fit before saving', async () => {
    await renderWizard({
      design: buildDemoDesign({
        wallLengthsMm: [2400, 1900, 2400, 1900],
        items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
      }),
    });
    enterText('Wall A', 1600);
    await press('Next');
    expect(screen.getByText(/^1 item no longer fits/)).toBeVisible();
  });

  test('is restored by one undo', async () => {
    const design = buildDemoDesign('family');
    const {store, projectId, getDesign} = await renderWizard({design});
    enterText('Wall A', 3000);
    await press('Next');
    await press('Save room');
    act(() => store.dispatch(undoDesignEdit(projectId)));
    const getFootprints = ({items}) =>
      Object.fromEntries(items.map(item => [item.id, item.footprint]));
    expect(getDesign().outline).toEqual(design.outline);
    expect(getFootprints(getDesign())).toEqual(getFootprints(design));
  });

  test('says that the plan is unchanged when an edit is left unsaved', async () => {
    const {services} = await renderWizard({design: buildDemoDesign('family')});
    enterText('Wall A', 3000);
    await press('Close');
    expect(services.notifier.toasts).toMatchObject([
      {text: expect.stringMatching(/^The plan hasn’t changed/)},
    ]);
  });

  test('goes back to its saved lengths when an earlier edit is discarded', async () => {
    const {reopen} = await renderWizard({design: buildDemoDesign('family')});
    enterText('Wall A', 3000);
    reopen();
    await press('Go back to the saved room');
    await press('Discard');
    expect(screen.getByLabelText('Wall A')).toHaveDisplayValue('2400');
  });

  test('has no fields in a read-only project', async () => {
    await renderWizard({design: buildDemoDesign('family'), isReadOnly: true});
    expect(
      screen.getByText(
        'This project is read-only, so the room can’t be changed.',
      ),
    ).toBeVisible();
    expect(screen.queryByLabelText('Wall A')).toBeNull();
  });
});
