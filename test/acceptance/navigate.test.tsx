import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {PLACE_GENRES} from '../../src/domain/places/place';
import {MapPanel} from '../../src/shared/map/MapPanel';
import {emitFix} from '../support/emitFix';
import {createSignedInDevice, renderApp} from '../support/renderApp';

/** Even the starter list has every genre within 5 km of this position. */
const POSITION = {lat: 26.21846, lng: 127.69575};
const DIRECTIONS_URL =
  'https://www.google.com/maps/dir/?api=1&destination=26.21846,127.69575&travelmode=driving';

async function openNavigate(destinations = [], device = createSignedInDevice()) {
  const app = await renderApp(device);
  destinations.forEach(fields =>
    app.getServices().destinations.add({...POSITION, isHome: false, ...fields}),
  );
  await app.press('Navigate', 'tab');
  return {...app, listSaved: () => app.getServices().destinations.store.getState().destinations};
}

function openWithoutPermission(destinations = []) {
  const device = createSignedInDevice();
  device.permissionGateway.statuses.location = 'denied';
  return openNavigate(destinations, device);
}

async function pickCurrentPosition(app) {
  await app.press(/^Current position/);
  act(() => emitFix(app.device, POSITION));
  await app.press('Use this place');
}

async function typeLabel(app, text: string) {
  const field = await app.findByLabelText('Name');
  await act(async () => fireEvent.changeText(field, text));
}

const HOME = {label: 'Home', isHome: true};

test('acceptance 11: Go Home opens Google Maps with directions to the saved Home', async () => {
  const firstLaunch = await openNavigate();
  await firstLaunch.press('Set your home');
  await pickCurrentPosition(firstLaunch);
  await firstLaunch.press('Save');

  const app = await firstLaunch.restart();
  await app.press('Navigate', 'tab');
  await app.press('Go Home');
  expect(app.device.urlOpener.openedUrls).toEqual([DIRECTIONS_URL]);
  expect(app.getServices().recorder.store.getState().activeDrive).toBeNull();
});

describe('the hand-off', () => {
  test('starts a Pocket drive before Google Maps opens when Score this trip is on', async () => {
    const app = await openNavigate([HOME]);
    const drivesAtOpen = [];
    jest.spyOn(app.device.urlOpener, 'open').mockImplementation(async () => {
      drivesAtOpen.push(app.getServices().recorder.store.getState().activeDrive);
    });
    await app.press('Score this trip', 'switch');
    const button = app.getByRole('button', {name: 'Go Home'});
    await act(async () => void [fireEvent.press(button), fireEvent.press(button)]);
    expect(drivesAtOpen).toMatchObject([{mode: 'pocket'}]);
  });

  test('opens directions when the user declines location for scoring', async () => {
    const app = await openWithoutPermission([HOME]);
    await app.press('Score this trip', 'switch');
    await app.press('Go Home');
    await app.press('Not now');
    await waitFor(() => expect(app.device.urlOpener.openedUrls).toEqual([DIRECTIONS_URL]));
  });

  test('does not cover the system settings that the user opened for scoring', async () => {
    const app = await openWithoutPermission([HOME]);
    app.device.permissionGateway.answers.location = 'blocked';
    await app.press('Score this trip', 'switch');
    await app.press('Go Home');
    await app.press('Continue');
    await app.press('Open phone settings');
    await waitFor(() => expect(app.device.permissionGateway.settingsOpenCount).toBe(1));
    expect(app.device.urlOpener.openedUrls).toEqual([]);
  });

  test('says so when no app opens the URL', async () => {
    const app = await openNavigate([HOME]);
    app.device.urlOpener.hasHandler = false;
    await app.press('Go Home');
    expect(await app.findByText(/Could not open Google Maps/)).toBeOnTheScreen();
  });
});

describe('nearby places', () => {
  test('opening the tab offers location and does not prompt', async () => {
    const app = await openWithoutPermission();
    expect(app.getByRole('button', {name: 'Allow location'})).toBeOnTheScreen();
    expect(app.device.permissionGateway.requestedNames).toEqual([]);
    expect(app.device.locationProvider.isWatching).toBe(false);
  });

  test('leaving the tab releases the location watch', async () => {
    const app = await openNavigate();
    expect(app.device.locationProvider.isWatching).toBe(true);
    await app.press('Home', 'tab');
    expect(app.device.locationProvider.isWatching).toBe(false);
  });

  test('the first row of each genre opens directions to its nearest place', async () => {
    const app = await openNavigate();
    const {gazetteer, t} = app.getServices();
    act(() => emitFix(app.device, POSITION));
    for (const genre of PLACE_GENRES) {
      await app.press(t(`navigate.genre.${genre}`), 'radio');
      const [row] = app.getAllByRole('button', {name: /\d\sk?m (north|south|east|west)/});
      await act(async () => void fireEvent.press(row));
      const [{lat, lng}] = gazetteer.searchByGenre(genre, POSITION);
      const destination = `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
      expect(app.device.urlOpener.openedUrls.at(-1)).toContain(`destination=${destination}&`);
    }
  });

  test('a genre without results offers a search in Google Maps', async () => {
    const app = await openNavigate();
    act(() => emitFix(app.device, {lat: 35.68124, lng: 139.76712}));
    expect(await app.findByText('None found within 5 km')).toBeOnTheScreen();
    await app.press('Search in Google Maps');
    expect(app.device.urlOpener.openedUrls).toEqual([
      'https://www.google.com/maps/search/?api=1&query=Gas%20station',
    ]);
  });
});

describe('adding a destination', () => {
  test('saves a map pin without location permission', async () => {
    const app = await openWithoutPermission();
    await app.press('Add');
    await app.press(/^Choose on the map/);
    act(() => app.UNSAFE_getByType(MapPanel).props.onPressPosition(POSITION));
    await app.press('Use this place');
    await typeLabel(app, 'Clinic');
    await app.press('Save');
    expect(app.listSaved()).toMatchObject([{...POSITION, label: 'Clinic', isHome: false}]);
  });

  test('saves a bundled place under its name', async () => {
    const app = await openNavigate();
    const [{lat, lng, name, nameEn}] = app.getServices().gazetteer.searchByName('首里城');
    await app.press('Add');
    await app.press(/^Search by name/);
    fireEvent.changeText(await app.findByLabelText('Place name'), '首里城');
    const [row] = await app.findAllByRole('button', {name: / · /});
    await act(async () => void fireEvent.press(row));
    await app.press('Save');
    expect(app.listSaved()).toMatchObject([{lat, lng, label: nameEn ?? name}]);
  });

  test('does not offer a coarse fix as the current position', async () => {
    const app = await openNavigate();
    await app.press('Add');
    await app.press(/^Current position/);
    act(() => emitFix(app.device, POSITION, {accuracyM: 1500}));
    expect(app.queryByRole('button', {name: 'Use this place'})).toBeNull();
  });

  test.each([
    [' ', 'Enter a name.'],
    ['あ'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the label "%s" with "%s"', async (label, expectedMessage) => {
    const app = await openNavigate();
    await app.press('Add');
    await pickCurrentPosition(app);
    await typeLabel(app, label);
    await app.press('Save');
    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('states the limit when 50 destinations are saved', async () => {
    const app = await openNavigate(Array.from({length: 50}, (_, index) => ({label: `${index}`})));
    await app.press('Add');
    expect(await app.findByText(/You can save 50 destinations/)).toBeOnTheScreen();
  });
});

describe('editing a destination', () => {
  async function renameClinic(label: string) {
    const app = await openNavigate([{label: 'Clinic'}]);
    await app.press('Edit Clinic');
    await app.press('Rename');
    await typeLabel(app, label);
    return app;
  }

  test('shows a label with markup, placeholders and emoji as typed, and keeps it out of the URL', async () => {
    const label = '<b>A&B</b> {{name}} {{label}} $t(x) 🌺';
    const app = await renameClinic(label);
    await app.press('Save');
    expect(await app.findByText(label)).toBeOnTheScreen();
    await app.press(`Directions to ${label}`);
    expect(app.device.urlOpener.openedUrls).toEqual([DIRECTIONS_URL]);
  });

  test('keeps the typed name when the user goes back and then keeps editing', async () => {
    const app = await renameClinic('Dentist');
    await app.press('Back');
    await app.press('Keep editing');
    expect(await app.findByDisplayValue('Dentist')).toBeOnTheScreen();
  });

  test('Set as Home makes it the target of Go Home', async () => {
    const app = await openNavigate([{...HOME, lat: 26.3}, {label: 'Clinic'}]);
    await app.press('Edit Clinic');
    await app.press('Set as Home');
    await app.findByText('Clinic is now your Home');
    await app.press('Go Home');
    expect(app.device.urlOpener.openedUrls).toEqual([DIRECTIONS_URL]);
  });

  test('deletes only after a confirmation', async () => {
    const app = await openNavigate([HOME]);
    await app.press('Edit Home');
    await app.press('Delete');
    await app.findByText('Delete this destination?');
    expect(app.listSaved()).toHaveLength(1);
    await app.press('Delete');
    expect(await app.findByRole('button', {name: 'Set your home'})).toBeOnTheScreen();
  });
});

test("Android's back button returns one step of Add destination", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openNavigate();
  await app.press('Add');
  await pickCurrentPosition(app);
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(app.getByRole('heading', {name: 'Current position'})).toBeOnTheScreen();
});
