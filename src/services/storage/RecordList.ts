import type {ZodType} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {PagedIndex, type IndexEntry, type ListQuery} from './PagedIndex';
import {hasRecord, readRecord, writeRecord} from './records';

interface RecordListOptions<Item> {
  /** The prefix of the list's storage keys. */
  name: string;
  schema: ZodType<Item>;
  /** The sort key. It must not change once the item is saved. */
  getTime: (item: Item) => number;
}

/** A list of any length with one storage key per item. Unreadable items are kept and skipped. */
export class RecordList<Item extends {id: string}> {
  /** Increments on every change; `useListQuery` subscribes to it. */
  readonly revision = createStore<number>(() => 0);

  private readonly index: PagedIndex;
  private readonly keyPrefix: string;

  constructor(
    protected readonly storage: KeyValueStorage,
    private readonly options: RecordListOptions<Item>,
  ) {
    this.keyPrefix = `${options.name}/item/`;
    this.index = new PagedIndex(storage, `${options.name}/index`, () => this.scanEntries());
  }

  get(id: string): Item | null {
    return readRecord(this.storage, this.keyPrefix + id, this.options.schema);
  }

  /** True also for an unreadable item. */
  has(id: string): boolean {
    return hasRecord(this.storage, this.keyPrefix + id);
  }

  count(): number {
    return this.index.countEntries();
  }

  listNewest(query: ListQuery = {}): Item[] {
    const readItems = (): (Item | null)[] =>
      this.index.listNewest(query).map(({id}) => this.get(id));
    let items = readItems();
    if (items.includes(null)) {
      // A rebuilt index omits the unreadable items, so that the query still fills its limit.
      this.index.invalidate();
      items = readItems();
    }
    return items.filter(item => item !== null);
  }

  /** Inserts or replaces `item`. Throws when the storage refuses the write. */
  save(item: Item): void {
    const writeItem = (): void => writeRecord(this.storage, this.keyPrefix + item.id, item);
    if (this.get(item.id) !== null) {
      writeItem();
    } else if (!this.has(item.id)) {
      this.index.insert(this.toEntry(item), writeItem);
    } else {
      // The index may or may not list the unreadable item that this one replaces.
      this.index.invalidate();
      writeItem();
    }
    this.publishChange();
  }

  remove(id: string): void {
    this.index.remove(id, () => this.storage.remove(this.keyPrefix + id));
    this.publishChange();
  }

  private publishChange(): void {
    this.revision.setState(revision => revision + 1);
  }

  private toEntry(item: Item): IndexEntry {
    return {id: item.id, time: this.options.getTime(item)};
  }

  private scanEntries(): IndexEntry[] {
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(this.keyPrefix))
      .flatMap(key => {
        const item = this.get(key.slice(this.keyPrefix.length));
        return item !== null && key === this.keyPrefix + item.id ? [this.toEntry(item)] : [];
      });
  }
}
