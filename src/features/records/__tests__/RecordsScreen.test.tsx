import {SAMPLE_ROUTE} from '../../../../dev/simulation/sampleRoute';
import {createDriveFixture} from '../../../../test/support/createDriveFixture';
import {createSignedInDevice, renderApp} from '../../../../test/support/renderApp';
import {HOUR_MS} from '../../../domain/units';
import {DriveRepository} from '../../../services/drives/DriveRepository';
import {formatDriveName} from '../formatDriveName';
import {createTestCore} from '../../../../test/support/createTestCore';

const WEDNESDAY_NOON = new Date(2027, 0, 6, 12).getTime();

async function openRecords(drives) {
  const device = createSignedInDevice();
  device.clock.shiftWallClock(WEDNESDAY_NOON - device.clock.now());
  const repository = new DriveRepository(device.storage);
  for (const {hoursAgo, ...fields} of drives) {
    const drive = createDriveFixture({startedAt: WEDNESDAY_NOON - hoursAgo * HOUR_MS, ...fields});
    repository.saveWithDetail(drive, {routePolyline: '', events: []});
  }
  const app = await renderApp(device);
  await app.press('Records', 'tab');
  return app;
}

function listRowScores(app) {
  return app
    .queryAllByRole('button', {name: /^Pocket drive/})
    .map(row => Number(/Score (\d+)/.exec(row.props.accessibilityLabel)[1]));
}

test('lists drives newest first', async () => {
  const app = await openRecords([
    {hoursAgo: 30, score: 70},
    {hoursAgo: 1, score: 90},
    {hoursAgo: 2, score: 80},
  ]);
  expect(listRowScores(app)).toEqual([90, 80, 70]);
});

test("weights this week's average by distance", async () => {
  const app = await openRecords([
    {hoursAgo: 1, score: 100, distanceKm: 30},
    {hoursAgo: 2, score: 60, distanceKm: 10},
    {hoursAgo: 100, score: 0},
  ]);
  expect(app.getByLabelText('Average: 90')).toBeOnTheScreen();
});

test('deletes a drive and its route after confirmation', async () => {
  const app = await openRecords([
    {id: 'deleted', hoursAgo: 1, score: 90},
    {hoursAgo: 2, score: 80},
  ]);
  await app.press(/^Pocket drive, Score 90/);
  await app.press('Delete this drive');
  await app.press('Delete');
  await app.findByText('Drive deleted');

  expect(listRowScores(app)).toEqual([80]);
  expect(
    app.device.storage
      .getAllKeys()
      .filter(key => key.startsWith('drives/') && key.includes('deleted')),
  ).toEqual([]);
});

test('keeps the drive when the deletion is cancelled', async () => {
  const app = await openRecords([{hoursAgo: 1, score: 90}]);
  await app.press(/^Pocket drive/);
  await app.press('Delete this drive');
  await app.press('Cancel');
  await app.press('Back');
  expect(listRowScores(app)).toEqual([90]);
});

describe('formatDriveName', () => {
  const [urasoe, ginowan] = [SAMPLE_ROUTE[0], SAMPLE_ROUTE.at(-1)];
  const addresses = new Map([
    [urasoe, {municipality: '浦添市', municipalityRomaji: 'Urasoe'}],
    [ginowan, {municipality: '宜野湾市', municipalityRomaji: 'Ginowan'}],
  ]);
  const gazetteer = {findAddress: position => addresses.get(position) ?? null};

  test.each([
    ['en', ginowan, 'Urasoe → Ginowan'],
    ['en', urasoe, 'In Urasoe'],
    ['ja', ginowan, '浦添市 → 宜野湾市'],
    ['en', {lat: 35.68, lng: 139.76}, 'Pocket drive'],
  ])('in "%s" names a drive from Urasoe to %j "%s"', (language, endPosition, expectedName) => {
    const device = createSignedInDevice();
    device.device.language = language;
    const drive = createDriveFixture({startPosition: urasoe, endPosition});
    expect(formatDriveName({...createTestCore(device).core, gazetteer}, drive)).toBe(expectedName);
  });
});
