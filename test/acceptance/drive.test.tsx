import {fireEvent} from '@testing-library/react-native';
import {completeDrive} from '../support/driveActions';
import {createSignedInDevice, renderApp} from '../support/renderApp';

test('acceptance 1: a fresh install shows "No drives yet" and an empty Records', async () => {
  const app = await renderApp();
  await app.press('Agree and sign in');
  fireEvent.changeText(await app.findByLabelText('Display name'), 'Haruko');
  await app.press('Continue');
  expect(await app.findByText('No drives yet')).toBeOnTheScreen();

  await app.press('Records', 'tab');
  expect(app.getByRole('heading', {name: 'No drives yet'})).toBeOnTheScreen();
});

test('acceptance 2: 5 km with two hard brakes scores 88 and shows 2 hard brakes', async () => {
  const app = await renderApp(createSignedInDevice());
  await completeDrive(app, {distanceKm: 5, events: ['hardBrake', 'hardBrake']});

  expect(await app.findByText('Drive Result')).toBeOnTheScreen();
  expect(app.getByLabelText('Score 88 of 100')).toBeOnTheScreen();
  expect(app.getByLabelText('Hard brakes, 2 times, 12 points lost')).toBeOnTheScreen();
});

test('acceptance 3: a drive of 0.5 km is discarded with a notice and Records is unchanged', async () => {
  const app = await renderApp(createSignedInDevice());
  await completeDrive(app, {distanceKm: 0.5});
  expect(await app.findByText('Too short to score')).toBeOnTheScreen();

  await app.press('Done');
  await app.press('Records', 'tab');
  expect(app.getByRole('heading', {name: 'No drives yet'})).toBeOnTheScreen();
});
