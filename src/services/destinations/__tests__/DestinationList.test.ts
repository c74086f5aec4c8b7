import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {MAX_DESTINATION_COUNT, MAX_LABEL_LENGTH} from '../../../domain/navigation/destination';
import {DestinationList} from '../DestinationList';

function createList(storage = new FakeStorage()) {
  const list = new DestinationList(storage);
  const getAll = () => list.store.getState().destinations;
  return {
    list,
    storage,
    add: (label: string, isHome = false) => list.add({label, lat: 26.2, lng: 127.7, isHome}),
    findId: (label: string) => getAll().find(item => item.label === label).id,
    listLabels: () => getAll().map(({label, isHome}) => (isHome ? `${label} (home)` : label)),
  };
}

test('lists Home first and then the newest', () => {
  const {add, listLabels} = createList();
  add('A');
  add('B', true);
  add('C');
  expect(listLabels()).toEqual(['B (home)', 'C', 'A']);
});

test('keeps the former Home as a destination when a new Home is added', () => {
  const {add, listLabels} = createList();
  add('A', true);
  add('B', true);
  expect(listLabels()).toEqual(['B (home)', 'A']);
});

test('setHome moves the only Home to another destination', () => {
  const {list, add, findId, listLabels} = createList();
  add('A', true);
  add('B');
  list.setHome(findId('B'));
  expect(listLabels()).toEqual(['B (home)', 'A']);
});

test('keeps a rename and a removal across a restart', () => {
  const {list, storage, add, findId} = createList();
  add('A');
  add('B');
  list.rename(findId('A'), 'C');
  list.remove(findId('B'));
  expect(createList(storage).listLabels()).toEqual(['C']);
});

test('stores a pasted label on one line, without surrounding spaces', () => {
  const {add, listLabels} = createList();
  add('\u3000Clinic\r\nMonday ');
  expect(listLabels()).toEqual(['Clinic Monday']);
});

test.each([
  ['required', ' \u3000'],
  ['tooLong', 'あ'.repeat(MAX_LABEL_LENGTH + 1)],
])('rejects a label as %s', (message, label) => {
  const {add, listLabels} = createList();
  expect(() => add(label)).toThrow(message);
  expect(listLabels()).toEqual([]);
});

test('rejects a destination beyond MAX_DESTINATION_COUNT', () => {
  const {add, listLabels} = createList();
  for (let index = 0; index < MAX_DESTINATION_COUNT; index++) {
    add(String(index));
  }
  expect(() => add('A')).toThrow('at most 50');
  expect(listLabels()).toHaveLength(MAX_DESTINATION_COUNT);
});

test('changes nothing when the write fails', () => {
  const {storage, add, listLabels} = createList();
  add('A', true);
  storage.shouldFailWrite = () => true;
  expect(() => add('B', true)).toThrow('destinations');
  expect(listLabels()).toEqual(['A (home)']);
});
