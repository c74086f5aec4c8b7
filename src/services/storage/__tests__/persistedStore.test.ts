import {z} from 'zod';
import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {createPersistedStore} from '../persistedStore';

const openStore = storage =>
  createPersistedStore(storage, 'counter', z.object({count: z.number()}), {count: 0});

test('opens with the stored state', () => {
  const storage = new FakeStorage();
  openStore(storage).update({count: 3});
  expect(openStore(storage).getState()).toEqual({count: 3});
});

test('keeps its state when the write fails', () => {
  const storage = new FakeStorage();
  const store = openStore(storage);
  storage.shouldFailWrite = () => true;
  expect(() => store.update({count: 3})).toThrow();
  expect(store.getState()).toEqual({count: 0});
});

test('keeps a copy of an unreadable state that an update replaces', () => {
  const storage = new FakeStorage({counter: '{"count":"three"}'});
  openStore(storage).update({count: 1});
  expect(storage.getString('unreadable/counter/0')).toBe('{"count":"three"}');
});
