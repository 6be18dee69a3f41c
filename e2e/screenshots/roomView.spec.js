import {openRoomView, waitForRoomPicture} from '../steps/roomView';
import {test} from '../support/fixtures';

test('3D view', async ({app, account, saveScreenshot}) => {
  async function saveAfterTap(screenshotName, ...control) {
    await app.tap(...control);
    await waitForRoomPicture(app);
    await saveScreenshot(screenshotName);
  }

  await account.seedProject('master');
  await app.signIn(account);
  await app.openProject();
  await openRoomView(app);
  await saveScreenshot('room-view-orbit');
  await saveAfterTap('room-view-walk', 'Walk', 'radio');
  await app.tap('Got it');
  await saveAfterTap('room-view-viewpoint', 'Bath');
  await app.tap('Light and paint');
  await saveAfterTap('room-view-evening', 'Evening', 'radio');
});
