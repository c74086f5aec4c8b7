import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {migrateStorage} from '../formatVersion';

const appendStep = step => storage =>
  storage.set('steps', (storage.getString('steps') ?? '') + step);

test('marks empty storage with the current version and runs no migration', () => {
  const storage = new FakeStorage();
  migrateStorage(storage, [appendStep('a')]);
  expect(storage.exportValues()).toEqual({formatVersion: '2'});
});

test('runs the migrations after the stored version, in order', () => {
  const storage = new FakeStorage({formatVersion: '2'});
  migrateStorage(storage, [appendStep('a'), appendStep('b'), appendStep('c')]);
  expect(storage.exportValues()).toEqual({formatVersion: '4', steps: 'bc'});
});

test('keeps the version before a migration that fails', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = new FakeStorage({formatVersion: '1'});
  storage.shouldFailWrite = key => key === 'steps';
  migrateStorage(storage, [appendStep('a')]);
  expect(storage.getString('formatVersion')).toBe('1');
});
