import Share from 'react-native-share';
import {createShareSheet} from '../shareSheet';

// The user always cancels, which the library reports as an error unless told otherwise.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

it('shares text and resolves when the user cancels', async () => {
  await createShareSheet().shareText('ABC234');

  expect(Share.open.mock.lastCall[0].message).toBe('ABC234');
});

it('shares a file by its URL and resolves when the user cancels', async () => {
  await createShareSheet().shareFile('/cache/Yonna Drive.mp4', 'video/mp4');

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Yonna%20Drive.mp4',
    type: 'video/mp4',
  });
});
