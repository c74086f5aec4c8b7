import {createTestCore} from '../../../../test/support/createTestCore';

test('speaks with a lead-in, in the chosen language and at the set volume', async () => {
  const {core, device} = createTestCore();
  core.start();
  core.settings.update({language: 'ja', voiceVolume: 0.4});
  await core.voice.speak('テストです。');
  expect(device.speech.utterances).toEqual([
    {text: 'お知らせです。テストです。', language: 'ja', volume: 0.4},
  ]);
});

test('shows an announcement as a notification when no voice is installed', async () => {
  const {core, device} = createTestCore();
  device.permissionGateway.grantAll();
  device.speech.installedLanguages = [];
  core.voice.announce('Clip saved.');
  await new Promise(setImmediate);
  expect(device.notifier.displayed).toMatchObject([{body: 'Clip saved.'}]);
});
