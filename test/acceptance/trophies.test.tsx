import {waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {getTrophiesPath} from '../../src/domain/api/paths';
import {renderPhones} from '../family/support/renderPhones';
import {completeDrive} from '../support/driveActions';
import {createSignedInDevice, renderApp} from '../support/renderApp';
import {adminFirestore} from '../support/server/admin';

const DRIVE_SCRIPT = {distanceKm: 2.5, events: ['hardBrake' as const]};

test('acceptance 12: the first drive earns First Drive, which shows with its date', async () => {
  const [driver, bystander] = await renderPhones('Kazuko', 'Yumi');
  driver.device.permissionGateway.grantAll();
  await completeDrive(driver, DRIVE_SCRIPT);
  await driver.press('New trophy, First Drive');

  const {account, drives} = driver.getServices();
  const [drive] = drives.listNewest();
  const date = moment(drive.endedAt).locale('en').format('D MMM YYYY');
  expect(
    await driver.findByLabelText(`First Drive, Complete one drive, Earned on ${date}`),
  ).toBeOnTheScreen();
  await waitFor(async () => {
    const trophies = await adminFirestore
      .collection(getTrophiesPath(account.state.getState().uid ?? ''))
      .get();
    expect(trophies.docs.map(trophy => trophy.data())).toEqual([
      {code: 'firstDrive', driveId: drive.id, earnedAt: drive.endedAt},
    ]);
  });
  expect(bystander.getServices().trophies.store.getState().earned).toEqual([]);
}, 120_000);

test('a second offline drive earns no second First Drive, and locked trophies show progress', async () => {
  const app = await renderApp(createSignedInDevice());
  await completeDrive(app, DRIVE_SCRIPT);
  await app.press('Done');
  await completeDrive(app, DRIVE_SCRIPT);
  await app.findByText('Drive Result');
  expect(app.queryByText('New trophy')).not.toBeOnTheScreen();

  await app.press('Done');
  await app.press('1 of 4 trophies');
  expect(
    await app.findByLabelText(/^Steady Five, .*Not earned yet, 2 of 5 drives$/),
  ).toBeOnTheScreen();
});
