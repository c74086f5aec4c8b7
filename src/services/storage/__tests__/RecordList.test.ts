import fc from 'fast-check';
import {z} from 'zod';
import {FakeStorage} from '../../../../dev/fakes/FakeStorage';
import {RecordList} from '../RecordList';

const schema = z.object({id: z.string(), time: z.number()});

function openList(storage) {
  return new RecordList(storage, {name: 'items', schema, getTime: item => item.time});
}

function createFilledStorage(itemCount) {
  const storage = new FakeStorage();
  const list = openList(storage);
  list.count();
  for (let time = 0; time < itemCount; time++) {
    list.save({id: `item-${time}`, time});
  }
  return storage;
}

function listTimes(storage, query?) {
  return openList(storage)
    .listNewest(query)
    .map(item => item.time);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('lists the newest items up to the limit', () => {
  expect(listTimes(createFilledStorage(100), {limit: 3})).toEqual([99, 98, 97]);
});

test('lists the items at or after `since`', () => {
  expect(listTimes(createFilledStorage(100), {since: 40})).toHaveLength(60);
});

test('reads as many keys for the newest items of 3,200 as of 64', () => {
  const [smallReadCount, largeReadCount] = [64, 3200].map(itemCount => {
    const storage = createFilledStorage(itemCount);
    const getString = jest.spyOn(storage, 'getString');
    listTimes(storage, {limit: 10});
    return getString.mock.calls.length;
  });
  expect(largeReadCount).toBe(smallReadCount);
});

test('skips an unreadable item and still fills the limit', () => {
  const storage = createFilledStorage(5);
  storage.set('items/item/item-4', '{"id":');
  expect(listTimes(storage, {limit: 2})).toEqual([3, 2]);
});

test('keeps a copy of an unreadable item that a save replaces', () => {
  const storage = createFilledStorage(2);
  storage.set('items/item/item-1', '{"id":');
  openList(storage).save({id: 'item-1', time: 1});
  expect(storage.getString('unreadable/items/item/item-1/0')).toBe('{"id":');
  expect(listTimes(storage)).toEqual([1, 0]);
});

test('rebuilds an index with an unreadable page', () => {
  const storage = createFilledStorage(70);
  storage.set('items/index/1', 'null');
  expect(listTimes(storage)).toHaveLength(70);
});

test('holds exactly the saved items after any sequence of saves, removals and failed writes', () => {
  const operation = fc.record({
    time: fc.nat(150),
    isRemoval: fc.nat(3).map(value => value === 0),
    successfulWriteCount: fc.nat(8),
  });
  fc.assert(
    fc.property(fc.array(operation, {maxLength: 200, size: 'max'}), operations => {
      const storage = new FakeStorage();
      const list = openList(storage);
      const expectedTimes = new Set<number>();
      for (const {time, isRemoval, successfulWriteCount} of operations) {
        let writeCount = 0;
        storage.shouldFailWrite = () => ++writeCount > successfulWriteCount;
        if (isRemoval) {
          list.remove(`item-${time}`);
          expectedTimes.delete(time);
        } else if (successfulWriteCount === 0) {
          expect(() => list.save({id: `item-${time}`, time})).toThrow();
        } else {
          list.save({id: `item-${time}`, time});
          expectedTimes.add(time);
        }
        expect(list.count()).toBe(expectedTimes.size);
      }
      expect(listTimes(storage)).toEqual([...expectedTimes].sort((a, b) => b - a));
    }),
    {seed: 1, numRuns: 30},
  );
});
