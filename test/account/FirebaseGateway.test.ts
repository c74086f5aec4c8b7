import {waitFor} from '@testing-library/react-native';
import {getApps} from 'firebase/app';
import {doc, getDocFromServer, onSnapshot} from 'firebase/firestore';
import {seedLocalSession} from '../../dev/accounts/seedLocalSession';
import {signUp} from '../../dev/accounts/signUp';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {getProfilePath} from '../../src/domain/api/paths';
import {createAccountServices} from '../../src/services/account/createAccountServices';
import {combineSubscriptions} from '../../src/services/combineSubscriptions';
import {createProxiedDevice} from '../support/account/createProxiedDevice';
import {createTestCore} from '../support/createTestCore';
import {adminFirestore} from '../support/server/admin';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

function startServices(device = createFakeDevice()) {
  const {core} = createTestCore(device);
  const services = createAccountServices(core, {resetLocalData: async () => {}});
  const stop = combineSubscriptions(core.start(), services.start());
  stopFunctions.push(stop);
  return {...services, stop};
}

test('creates no Firebase app during an offline launch', async () => {
  const {firebase} = startServices(seedLocalSession(createFakeDevice()));

  await expect(firebase.getSession()).rejects.toMatchObject({kind: 'offline'});

  expect(getApps()).toEqual([]);
});

test('refuses a request until the phase is ready', async () => {
  const {account, firebase} = startServices();
  await account.signIn();

  await expect(firebase.getSession()).rejects.toMatchObject({kind: 'cancelled'});
});

test('withholds a response that arrives after the services stop', async () => {
  const {device, proxy} = await createProxiedDevice();
  const services = startServices(device);
  await signUp(services, 'Kazuko');
  proxy.holdResponses();
  const request = services.firebase.callFunction('awardTrophies', {queueId: 'queue', drives: []});
  await waitFor(() => expect(proxy.heldByteCount).toBeGreaterThan(0));

  services.stop();
  proxy.restore();

  await expect(request).rejects.toMatchObject({kind: 'cancelled'});
});

test('stays ready when a rule refuses another user’s document', async () => {
  const services = startServices();
  await signUp(services, 'Kazuko');

  const request = services.firebase.runRequest(({firestore}) =>
    getDocFromServer(doc(firestore, 'users/stranger')),
  );

  await expect(request).rejects.toMatchObject({code: 'permission-denied'});
  await services.account.renewSession();
  expect(services.account.state.getState().phase).toBe('ready');
});

test('runs the callback of runWhileReady only in the ready phase', async () => {
  const services = startServices();
  const events: string[] = [];
  services.account.runWhileReady(({uid}) => {
    events.push(`start ${uid}`);
    return () => events.push('stop');
  });

  const uid = await signUp(services, 'Kazuko');
  services.account.requestDeletion();

  expect(events).toEqual([`start ${uid}`, 'stop']);
});

test('keeps a listener working when netinfo repeats the online state', async () => {
  const device = createFakeDevice();
  const services = startServices(device);
  await signUp(services, 'Kazuko');
  const {uid, firestore} = await services.firebase.getSession();
  const displayNames: string[] = [];
  onSnapshot(
    doc(firestore, getProfilePath(uid)),
    snapshot => displayNames.push(snapshot.get('displayName')),
    () => {},
  );
  await waitFor(() => expect(displayNames).toContain('Kazuko'));

  device.network.setOnline(true);
  await adminFirestore.doc(getProfilePath(uid)).update({displayName: 'Yumi'});

  await waitFor(() => expect(displayNames).toContain('Yumi'));
});
