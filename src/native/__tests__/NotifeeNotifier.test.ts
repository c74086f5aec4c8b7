import notifee, {EventType} from '@notifee/react-native';
import {flushPromises, setPlatform} from '../../../test/native/platform';
import {NotifeeNotifier} from '../NotifeeNotifier';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../../test/native/mocks/notifee').createNotifeeMock(),
);

const NOTIFICATION = {
  id: 'result-1',
  channel: {id: 'family', name: 'Family'},
  title: '<b>Kazuko</b> & Co',
  body: 'First line\n1 < 2',
  data: {driverId: 'driver-1'},
};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: NOTIFICATION}};

const onPress = jest.fn();
let notifier;

function emitForegroundEvent(event) {
  notifee.onForegroundEvent.mock.lastCall[0](event);
}

function emitBackgroundEvent(event) {
  return notifee.onBackgroundEvent.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  notifier = new NotifeeNotifier();
});

describe('display', () => {
  it('escapes text on Android, where Notifee parses it as HTML', async () => {
    await notifier.display(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: '&lt;b&gt;Kazuko&lt;/b&gt; &amp; Co',
      body: 'First line<br>1 &lt; 2',
      android: {style: {text: 'First line<br>1 &lt; 2'}},
    });
  });

  it('leaves text as typed on iOS', async () => {
    setPlatform('ios');

    await notifier.display(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: NOTIFICATION.title,
      body: NOTIFICATION.body,
    });
  });

  it('creates the channel first', async () => {
    await notifier.display(NOTIFICATION);

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({id: 'family', name: 'Family'});
    expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.displayNotification.mock.invocationCallOrder[0],
    );
  });

  it('opens the app when pressed', async () => {
    await notifier.display(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0].android.pressAction.id).toBe('default');
  });
});

describe('onPress', () => {
  it.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('reports a press in the %s', async (_state, emitEvent) => {
    notifier.onPress(onPress);

    await emitEvent(PRESS_EVENT);

    expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('ignores a dismissal', () => {
    notifier.onPress(onPress);

    emitForegroundEvent({...PRESS_EVENT, type: EventType.DISMISSED});

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a press that arrived before the listener', async () => {
    await emitBackgroundEvent(PRESS_EVENT);

    notifier.onPress(onPress);
    await flushPromises();

    expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({notification: NOTIFICATION});

    notifier.onPress(onPress);
    await flushPromises();

    expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('reports a launch once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({notification: NOTIFICATION});
    notifier.onPress(onPress);
    await flushPromises();

    emitForegroundEvent(PRESS_EVENT);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a second press after the ID is displayed again', async () => {
    notifier.onPress(onPress);
    emitForegroundEvent(PRESS_EVENT);

    await notifier.display(NOTIFICATION);
    emitForegroundEvent(PRESS_EVENT);

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
