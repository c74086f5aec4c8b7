import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

async function openNavigate(phone: PhonePage): Promise<void> {
  await phone.run(preview => {
    preview.signInLocally();
    preview.timeScale = 0;
  });
  await phone.press(phone.t('common.tabs.navigate'), 'tab');
  await phone.waitForText(phone.t('navigate.nearby.title'));
}

async function waitForFix(phone: PhonePage): Promise<void> {
  await phone.run(({simulator}) => simulator.runFor(6000));
}

/** Saves a Home at the simulator's position, and the nearest hospitals. */
async function saveDestinations(phone: PhonePage, count: number): Promise<void> {
  await phone.run(({services, simulator}, total) => {
    const {destinations, gazetteer, t} = services;
    const hospitals = gazetteer.searchByGenre('hospital', simulator.position);
    destinations.add({...simulator.position, label: t('navigate.homeLabel'), isHome: true});
    for (let index = 0; index < total - 1; index++) {
      const {lat, lng, name} = hospitals[index % hospitals.length];
      destinations.add({lat, lng, label: name ?? t('navigate.kind.hospital'), isHome: false});
    }
  }, count);
}

export const scenes: Record<string, Scene> = {
  async nearby({phone, capture}) {
    const {t} = phone;
    await openNavigate(phone);
    await capture('searching');
    await waitForFix(phone);
    await saveDestinations(phone, 2);
    await phone.press(t('navigate.genre.tourist_spot'), 'radio');
    await capture('nearby');
    await capture('nearby-end', phone, t('navigate.nearby.searchMaps'));
    await phone.run(async ({simulator}) => {
      simulator.moveTo({lat: 26.5, lng: 127.3});
      await simulator.runFor(8000);
      simulator.isGpsAvailable = false;
      await simulator.runFor(300_000);
    });
    await capture('stale-empty');
  },

  async withoutPermission({phone, capture}) {
    await openNavigate(phone);
    await phone.run(({device}) => {
      device.permissionGateway.statuses.location = 'denied';
      device.lifecycle.setForeground(true);
    });
    await capture('no-permission');
  },

  async edit({phone, capture}) {
    const {t} = phone;
    const label = 'おばあの家 <b>&</b> {{name}} 🌺 (Sunday only)';
    await openNavigate(phone);
    await saveDestinations(phone, 49);
    await phone.run(({services, simulator}, text) => {
      services.destinations.add({...simulator.position, label: text, isHome: false});
    }, label);
    await capture('many');
    await phone.press(t('navigate.saved.edit', {label}));
    await capture('menu');
    await phone.press(t('common.delete'));
    await phone.waitForText(t('navigate.edit.deleteTitle'));
    await capture('delete');
    await phone.press(t('common.cancel'));
    await phone.press(t('navigate.saved.edit', {label}));
    await phone.press(t('navigate.edit.rename'));
    await phone.fill(t('navigate.label.title'), label.repeat(2));
    await phone.press(t('common.save'));
    await capture('rename-too-long');
    await phone.press(t('common.back'));
    await phone.press(t('auth.discard.confirm'));
    await phone.press(t('navigate.add'));
    await capture('add-full');
  },

  async add({phone, capture}) {
    const {t} = phone;
    await openNavigate(phone);
    await phone.press(t('navigate.add'));
    await capture('add-methods');
    await phone.press(t('navigate.new.method.pin.title'));
    await capture('add-pin-no-position');
    await phone.press(t('common.back'));
    await phone.press(t('navigate.new.method.current.title'));
    await waitForFix(phone);
    await capture('add-current');
    await phone.press(t('common.back'));
    await phone.press(t('navigate.new.method.pin.title'));
    await phone.page.mouse.click(150, 300);
    await capture('add-pin');
    await phone.press(t('common.back'));
    await phone.press(t('navigate.new.method.search.title'));
    await phone.fill(t('navigate.new.searchLabel'), 'zzzz');
    await capture('add-search-empty');
    await phone.fill(t('navigate.new.searchLabel'), '首里');
    await capture('add-search');
    await phone.press(t('navigate.kind.tourist_spot'));
    await capture('add-form');
  },
};
