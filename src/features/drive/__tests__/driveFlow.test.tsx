import {act, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {completeDrive, startDrive} from '../../../../test/support/driveActions';
import {createSignedInDevice, renderApp} from '../../../../test/support/renderApp';
import {MINUTE_MS} from '../../../domain/units';

function renderWithLocation(status, answer = 'granted') {
  const device = createSignedInDevice();
  device.permissionGateway.statuses.location = status;
  device.permissionGateway.answers.location = answer;
  return renderApp(device);
}

describe('starting a drive', () => {
  test('gives the reason for location before the system prompt', async () => {
    const app = await renderWithLocation('denied');
    await app.press('Start Drive');
    await app.findByText('Allow your location');
    expect(app.device.permissionGateway.requestedNames).toEqual([]);

    await app.press('Continue');
    expect(await app.findByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  });

  test('links to Settings and does not start when location is refused', async () => {
    const app = await renderWithLocation('denied', 'blocked');
    await app.press('Start Drive');
    await app.press('Continue');
    await app.press('Open phone settings');

    await waitFor(() => expect(app.device.permissionGateway.settingsOpenCount).toBe(1));
    expect(app.device.backgroundTask.isRunning).toBe(false);
  });

  test('asks for precise location when it is approximate', async () => {
    const app = await renderWithLocation('approximate');
    await app.press('Start Drive');
    expect(await app.findByText('Precise location is needed')).toBeOnTheScreen();
  });

  test('offers only Pocket mode once the camera is refused', async () => {
    const device = createSignedInDevice();
    device.permissionGateway.statuses.camera = 'blocked';
    const app = await renderApp(device);
    await app.press('Dashcam', 'radio');
    await app.press('Continue');
    await app.findByText('The camera is turned off');
    await app.press('Not now');

    expect(await app.findByRole('radio', {name: 'Pocket'})).toBeChecked();
    expect(app.queryByRole('radio', {name: 'Dashcam'})).not.toBeOnTheScreen();
  });

  test('reports a missing voice before the drive', async () => {
    const app = await renderApp(createSignedInDevice());
    app.device.speech.installedLanguages = ['ja'];
    await app.press('Start Drive');
    await app.press('Install a voice');

    await waitFor(() => expect(app.device.speech.installRequestCount).toBe(1));
    expect(app.device.backgroundTask.isRunning).toBe(false);
  });

  test('preselects the default mode from Settings', async () => {
    const app = await renderApp(createSignedInDevice());
    act(() => app.getServices().settings.update({defaultMode: 'dashcam'}));
    expect(app.getByRole('radio', {name: 'Dashcam'})).toBeChecked();
  });
});

describe('the drive screen', () => {
  test('has Stop as its only control in Pocket mode', async () => {
    const app = await renderApp(createSignedInDevice());
    await startDrive(app);
    expect(app.getAllByRole(/button|tab|radio/)).toHaveLength(1);
  });

  test('consumes the Android back button', async () => {
    const app = await renderApp(createSignedInDevice());
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startDrive(app);
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
  });

  test('renders once a second, not once per sample', async () => {
    const app = await renderApp(createSignedInDevice());
    const {simulator} = await startDrive(app);
    simulator.setCruiseSpeed(40);
    await act(() => simulator.runFor(5000));

    const initialCommitCount = app.getCommitCount();
    for (let sampleIndex = 0; sampleIndex < 500; sampleIndex++) {
      await act(() => simulator.runFor(20));
    }
    expect(app.getCommitCount() - initialCommitCount).toBe(10);
    expect(app.getByText('0:15')).toBeOnTheScreen();
  });

  test('keeps recording when Android destroys the activity, and returns to the drive', async () => {
    const app = await renderApp(createSignedInDevice());
    const {simulator} = await startDrive(app);
    app.setTreeMounted(false);
    await simulator.runFor(MINUTE_MS);
    app.setTreeMounted(true);
    expect(await app.findByText('1:00')).toBeOnTheScreen();
  });
});

describe('Drive Result', () => {
  test('gives advice for the costliest event type', async () => {
    const app = await renderApp(createSignedInDevice());
    await completeDrive(app, {distanceKm: 3, events: ['hardBrake', 'phoneUse']});
    expect(await app.findByText(/^Put the phone away/)).toBeOnTheScreen();
  });

  test('opens at the next launch for a drive that process death interrupted', async () => {
    const app = await renderApp(createSignedInDevice());
    const {simulator} = await startDrive(app);
    await act(() => simulator.runDrive({distanceKm: 2.5}));
    const relaunchedApp = await app.restart();
    expect(await relaunchedApp.findByText(/^This drive was interrupted/)).toBeOnTheScreen();
  });

  test('shows "Not scored" without motion access', async () => {
    const app = await renderApp(createSignedInDevice());
    app.device.motionSensor.isAvailable = false;
    await completeDrive(app, {distanceKm: 2.5});
    expect(await app.findByText(/too little data to score/)).toBeOnTheScreen();
  });

  test('says how many minutes have no motion data', async () => {
    const app = await renderApp(createSignedInDevice());
    const {simulator} = await startDrive(app);
    simulator.setCruiseSpeed(40);
    await act(() => simulator.runFor(3 * MINUTE_MS));
    simulator.isMotionAvailable = false;
    await act(() => simulator.runFor(2 * MINUTE_MS));
    await app.press('Stop');
    expect(await app.findByText(/no data for 2 minutes/)).toBeOnTheScreen();
  });

  test('puts the Share toggle above the breakdown when results are shared by default', async () => {
    const app = await renderApp(createSignedInDevice({shareByDefault: true}));
    await completeDrive(app, {distanceKm: 2.5});
    const [firstText] = await app.findAllByText(/^(Share with family|Hard brakes)$/);
    expect(firstText).toHaveTextContent('Share with family');
  });

  test('opens after a retry when the disk was full at Stop', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await renderApp(createSignedInDevice());
    app.device.storage.shouldFailWrite = () => true;
    await completeDrive(app, {distanceKm: 2.5});
    await app.findByText('Your last drive is not saved yet');

    app.device.storage.shouldFailWrite = () => false;
    await app.press('Try again');
    expect(await app.findByLabelText('Score 100 of 100')).toBeOnTheScreen();
  });
});
