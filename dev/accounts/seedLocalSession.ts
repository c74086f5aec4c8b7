import {v4 as createUuid} from 'uuid';
import type {Profile} from '../../src/domain/account/profile';
import {createAccountStateStore} from '../../src/services/account/accountState';
import {DEVICE_SECRET_KEY, generateDeviceSecret} from '../../src/services/account/DeviceSecret';
import {createProfileStore} from '../../src/services/account/profileStore';
import type {FakeDevice} from '../fakes/createFakeDevice';

/**
 * Makes `device` open on Home without a server, and returns it. The device is offline and must
 * stay so: the server does not know its account and would report it as deleted.
 */
export function seedLocalSession(
  device: FakeDevice,
  profileOverrides: Partial<Profile> = {},
): FakeDevice {
  device.network.setOnline(false);
  device.secrets.values.set(DEVICE_SECRET_KEY, generateDeviceSecret());
  createProfileStore(device.storage).setSynced({
    displayName: 'Haruko',
    insurerPhone: null,
    agentPhone: null,
    roadServicePhone: null,
    shareByDefault: false,
    spotAlerts: true,
    ...profileOverrides,
  });
  createAccountStateStore(device.storage).update({phase: 'ready', uid: createUuid()});
  return device;
}
