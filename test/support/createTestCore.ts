import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createCoreServices} from '../../src/services/CoreServices';
import {createI18n} from '../../src/shared/i18n/createI18n';

/** The core services on fakes, for tests of one service. Call again with `device` to restart. */
export function createTestCore(device = createFakeDevice()) {
  return {device, core: createCoreServices(device, createI18n())};
}
