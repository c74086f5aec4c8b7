import {act, fireEvent} from '@testing-library/react-native';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {MINUTE_MS} from '../../src/domain/units';
import {emitFix} from '../support/emitFix';
import {createSignedInDevice, renderApp} from '../support/renderApp';

const POSITION = {lat: 26.26512, lng: 127.72298};
const COORDINATES = '26.26512, 127.72298';
const ADDRESS = {
  municipalityCode: '47208',
  municipality: '浦添市',
  municipalityRomaji: 'Urasoe',
  town: '牧港',
  townRomaji: 'Makiminato',
};

async function openEmergency(device = createSignedInDevice()) {
  const app = await renderApp(device);
  await app.press(/Emergency|緊急/);
  await app.findByText('119');
  return app;
}

/** Saves the road service's number as it is typed on a Japanese keyboard. */
async function openWithTypedRoadService(os: 'android' | 'ios') {
  const device = createSignedInDevice();
  device.device.os = os;
  const app = await openEmergency(device);
  const fieldLabel = app.getServices().t('auth.profile.roadServicePhone');
  await app.press('Add number, Road service');
  fireEvent.changeText(await app.findByLabelText(fieldLabel), '＃８１３９');
  await app.press('Save');
  return app;
}

test('acceptance 10: Agent is disabled without a number, 119 dials, and coordinates show offline', async () => {
  const app = await openEmergency(createSignedInDevice({insurerPhone: '0980000000'}));
  expect(app.device.network.isOnline).toBe(false);
  expect(app.getByRole('button', {name: 'Agent', disabled: true})).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Add number, Agent'})).toBeEnabled();

  await app.press('119, Ambulance · Fire');
  expect(app.device.urlOpener.openedUrls).toEqual(['tel:119']);

  act(() => emitFix(app.device, POSITION));
  expect(await app.findByText(COORDINATES)).toBeOnTheScreen();
});

test('110 dials while signed out, offline and without permission, and nothing prompts', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  const app = await openEmergency(device);
  await app.press('110, Police');
  expect(device.urlOpener.openedUrls).toEqual(['tel:110']);
  expect(device.permissionGateway.requestedNames).toEqual([]);
  expect(app.queryByText('Add number')).toBeNull();
});

test('shows the position once the user accepts the offer of location', async () => {
  const app = await openEmergency(createFakeDevice());
  await app.press('Allow location');
  await app.press('Continue');
  await app.findByText('Finding your position…');
  act(() => emitFix(app.device, POSITION));
  expect(await app.findByText(COORDINATES)).toBeOnTheScreen();
});

test('shows the number when the dialer does not open', async () => {
  const app = await openEmergency();
  app.device.urlOpener.hasHandler = false;
  await app.press('Call 119');
  expect(await app.findByText('Dial this number')).toBeOnTheScreen();
});

test('a typed ＃８１３９ opens tel:%238139 on Android', async () => {
  const app = await openWithTypedRoadService('android');
  await app.press(/^Road service$/);
  expect(app.getServices().profile.getState().roadServicePhone).toBe('#8139');
  expect(app.device.urlOpener.openedUrls).toEqual(['tel:%238139']);
});

test('a typed ＃８１３９ is shown with Copy on iOS', async () => {
  const app = await openWithTypedRoadService('ios');
  await app.press(/^Road service$/);
  await app.press('Copy');
  expect(app.device.clipboard.text).toBe('#8139');
  expect(app.device.urlOpener.openedUrls).toEqual([]);
});

test('Copy gives the address, the landmark, the coordinates, their quality and a link', async () => {
  const app = await openEmergency();
  const {gazetteer} = app.getServices();
  const landmark = {name: '牧港交差点', nameEn: null, distanceM: 120, bearingDeg: 180};
  jest.spyOn(gazetteer, 'findAddress').mockReturnValue(ADDRESS);
  jest.spyOn(gazetteer, 'findNearestLandmark').mockReturnValue(landmark);
  act(() => emitFix(app.device, POSITION));
  await app.press('Copy');
  expect(app.device.clipboard.text.split('\n')).toEqual([
    '浦添市 牧港',
    '120\u00A0m north of 牧港交差点',
    COORDINATES,
    expect.stringMatching(/^±8\sm · Measured \d+ \w+ \d\d:\d\d$/),
    'https://www.google.com/maps/search/?api=1&query=26.26512,127.72298',
  ]);
});

test('shows coordinates alone outside Okinawa', async () => {
  const app = await openEmergency();
  act(() => emitFix(app.device, {lat: 35.68124, lng: 139.76712}));
  await app.press('Copy');
  expect(app.device.clipboard.text).toMatch(/^35.68124, 139.76712\n/);
});

test("marks the system's cached fix with its age", async () => {
  const app = await openEmergency();
  act(() => emitFix(app.device, POSITION, {timestampMs: app.device.clock.now() - 25 * MINUTE_MS}));
  expect(await app.findByText('Last known position')).toBeOnTheScreen();
  expect(app.getByText(/This is where you were 25 minutes ago/)).toBeOnTheScreen();
});

test('marks a coarse fix as approximate', async () => {
  const app = await openEmergency();
  act(() => emitFix(app.device, POSITION, {accuracyM: 1500}));
  expect(await app.findByText(/This position is approximate/)).toBeOnTheScreen();
  expect(app.getByText(/±1.5 km/)).toBeOnTheScreen();
});

test('releases the location watch on leaving', async () => {
  const app = await openEmergency();
  expect(app.device.locationProvider.isWatching).toBe(true);
  await app.press('Back');
  expect(app.device.locationProvider.isWatching).toBe(false);
});

test('lists the seven accident steps in order', async () => {
  const expectedTitles = [
    'Secure safety',
    'Hazard lights',
    'Injured persons',
    'Call emergency services',
    'Call police',
    'Photograph the scene',
    'Call the insurer',
  ];
  const app = await openEmergency();
  const titles = app.getAllByText(new RegExp(`^(${expectedTitles.join('|')})$`));
  expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
});

test.each([
  ['Breakdown', 'Call JAF #8139', 'tel:%238139'],
  ['Expressway', 'Call #9910', 'tel:%239910'],
])('the %s steps offer "%s"', async (situation, buttonLabel, expectedUrl) => {
  const app = await openEmergency();
  await app.press(situation, 'tab');
  await app.press(buttonLabel);
  expect(app.device.urlOpener.openedUrls).toEqual([expectedUrl]);
});

test.each([
  ['en', 1],
  ['ja', 0],
] as const)('in %s, shows the interpreter phrase %d times', async (language, expectedCount) => {
  const device = createSignedInDevice();
  device.device.language = language;
  const app = await openEmergency(device);
  expect(app.queryAllByText('英語の通訳をお願いします')).toHaveLength(expectedCount);
});
