/** Notifee's own enums and validators, without its native module. */
export function createNotifeeMock() {
  const loadModule = name => jest.requireActual(`@notifee/react-native/dist/${name}`);
  const validateChannel = loadModule('validators/validateAndroidChannel').default;
  const validateNotification = loadModule('validators/validateNotification').default;
  return {
    __esModule: true,
    ...loadModule('types/Notification'),
    ...loadModule('types/NotificationAndroid'),
    default: {
      createChannel: jest.fn(async channel => validateChannel(channel).id),
      displayNotification: jest.fn(async notification => validateNotification(notification).id),
      cancelNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
      getInitialNotification: jest.fn(async () => null),
      onForegroundEvent: jest.fn(),
      onBackgroundEvent: jest.fn(),
    },
  };
}
