import * as library from 'react-native-permissions';
import {setPlatform} from '../../../test/native/platform';
import {createPermissionGateway} from '../permissionGateway';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const gateway = createPermissionGateway();

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports fine %s with coarse %s as %s', async (fine, coarse, expected) => {
    library.requestMultiple.mockResolvedValueOnce({[FINE]: fine, [COARSE]: coarse});

    expect(await gateway.request('location')).toBe(expected);
  });

  it('requests fine and coarse location together', async () => {
    await gateway.request('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('requests the camera', async () => {
    library.request.mockResolvedValueOnce('blocked');

    expect(await gateway.request('camera')).toBe('blocked');
    expect(library.request).toHaveBeenCalledWith('android.permission.CAMERA');
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('reports location with %s accuracy as %s', async (accuracy, expected) => {
    library.checkLocationAccuracy.mockResolvedValueOnce(accuracy);

    expect(await gateway.check('location')).toBe(expected);
  });

  it('does not ask for the accuracy of a blocked location, which would reject', async () => {
    library.check.mockResolvedValueOnce('blocked');

    expect(await gateway.check('location')).toBe('blocked');
    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it('requests location while in use, and then full accuracy', async () => {
    await gateway.request('location');

    expect(library.request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({purposeKey: 'PreciseLocation'});
  });

  it('reports approximate when iOS declines to ask for full accuracy', async () => {
    library.requestLocationAccuracy.mockRejectedValueOnce(new Error('kCLErrorPromptDeclined'));

    expect(await gateway.request('location')).toBe('approximate');
  });

  it('reports provisional notifications as granted', async () => {
    library.checkNotifications.mockResolvedValueOnce({status: 'limited', settings: {}});

    expect(await gateway.check('notifications')).toBe('granted');
  });
});

it.each(['android', 'ios'])('shows no prompt for a check on %s', async os => {
  setPlatform(os);

  await Promise.all(['location', 'camera', 'notifications'].map(gateway.check));

  expect(library.request).not.toHaveBeenCalled();
  expect(library.requestMultiple).not.toHaveBeenCalled();
  expect(library.requestNotifications).not.toHaveBeenCalled();
  expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
});
