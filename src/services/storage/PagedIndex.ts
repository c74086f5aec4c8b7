import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {readRecord, writeRecord} from './records';

const PAGE_SIZE = 32;

const entrySchema = z.object({id: z.string(), time: z.number()});
const pageSchema = z.array(entrySchema);
const headerSchema = z.object({pageCount: z.int().positive(), entryCount: z.int().nonnegative()});

export type IndexEntry = z.infer<typeof entrySchema>;
type Header = z.infer<typeof headerSchema>;

export interface ListQuery {
  limit?: number;
  /** The earliest time to include. */
  since?: number;
}

function sortOldestFirst(entries: IndexEntry[]): IndexEntry[] {
  return entries.sort((a, b) => a.time - b.time);
}

/**
 * Record IDs in time order, in pages, so that the newest cost the same in a list of any length.
 *
 * The storage has no transactions, so a change removes the header first and writes it last. An
 * index that lacks its header or a page is rebuilt from `scanEntries` by the next read.
 */
export class PagedIndex {
  private readonly headerKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly scanEntries: () => IndexEntry[],
  ) {
    this.headerKey = `${prefix}/header`;
  }

  countEntries(): number {
    return this.readHeader()?.entryCount ?? this.rebuild().length;
  }

  listNewest({limit = Infinity, since = -Infinity}: ListQuery): IndexEntry[] {
    const entries = this.readLastPages(limit, since) ?? this.rebuild();
    return entries
      .filter(entry => entry.time >= since)
      .reverse()
      .slice(0, limit);
  }

  /** Runs `writeIndexedRecord` and adds `entry`, so that neither is seen without the other. */
  insert(entry: IndexEntry, writeIndexedRecord: () => void): void {
    this.applyChange(writeIndexedRecord, ({pageCount, entryCount}) => {
      const target = this.findLastPage(
        pageCount,
        (page, pageIndex) => pageIndex === 0 || page.some(({time}) => time <= entry.time),
      );
      if (target === null) {
        return null;
      }
      const page = sortOldestFirst([...target.page, entry]);
      if (target.pageIndex === pageCount - 1 && page.length > PAGE_SIZE) {
        this.writePage(target.pageIndex, page.slice(0, PAGE_SIZE));
        this.writePage(pageCount, page.slice(PAGE_SIZE));
        return {pageCount: pageCount + 1, entryCount: entryCount + 1};
      }
      this.writePage(target.pageIndex, page);
      return {pageCount, entryCount: entryCount + 1};
    });
  }

  /** Runs `removeIndexedRecord` and removes the entry of `id`. */
  remove(id: string, removeIndexedRecord: () => void): void {
    this.applyChange(removeIndexedRecord, ({pageCount, entryCount}) => {
      const target = this.findLastPage(pageCount, page => page.some(entry => entry.id === id));
      if (target === null) {
        return null;
      }
      const remainingEntries = target.page.filter(entry => entry.id !== id);
      this.writePage(target.pageIndex, remainingEntries);
      return {pageCount, entryCount: entryCount - 1};
    });
  }

  /** Makes the next read rebuild the index. */
  invalidate(): void {
    this.storage.remove(this.headerKey);
  }

  private applyChange(changeRecord: () => void, changePages: (old: Header) => Header | null): void {
    const oldHeader = this.readHeader();
    this.invalidate();
    changeRecord();
    if (oldHeader !== null) {
      this.commitPages(() => changePages(oldHeader));
    }
  }

  private rebuild(): IndexEntry[] {
    const entries = sortOldestFirst(this.scanEntries());
    this.commitPages(() => {
      this.invalidate();
      const pageCount = Math.max(Math.ceil(entries.length / PAGE_SIZE), 1);
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        const start = pageIndex * PAGE_SIZE;
        this.writePage(pageIndex, entries.slice(start, start + PAGE_SIZE));
      }
      return {pageCount, entryCount: entries.length};
    });
    return entries;
  }

  /** A failed write leaves the header missing, which loses nothing: the index is derived data. */
  private commitPages(writePages: () => Header | null): void {
    try {
      const header = writePages();
      if (header !== null) {
        writeRecord(this.storage, this.headerKey, header);
      }
    } catch (error) {
      console.warn(`Could not write the index "${this.prefix}"`, error);
    }
  }

  /** Reads pages from the last until they cover the query. Null when the index is unreadable. */
  private readLastPages(limit: number, since: number): IndexEntry[] | null {
    const header = this.readHeader();
    if (header === null) {
      return null;
    }
    const entries: IndexEntry[] = [];
    const lastPageRead = this.findLastPage(header.pageCount, (page, pageIndex) => {
      entries.unshift(...page);
      return pageIndex === 0 || entries.length >= limit || page.some(({time}) => time < since);
    });
    return lastPageRead === null ? null : entries;
  }

  /** Null when no page matches, or when a page is unreadable. */
  private findLastPage(
    pageCount: number,
    isMatch: (page: IndexEntry[], pageIndex: number) => boolean,
  ): {page: IndexEntry[]; pageIndex: number} | null {
    for (let pageIndex = pageCount - 1; pageIndex >= 0; pageIndex--) {
      const page = readRecord(this.storage, `${this.prefix}/${pageIndex}`, pageSchema);
      if (page === null) {
        return null;
      }
      if (isMatch(page, pageIndex)) {
        return {page, pageIndex};
      }
    }
    return null;
  }

  private readHeader(): Header | null {
    return readRecord(this.storage, this.headerKey, headerSchema);
  }

  private writePage(pageIndex: number, page: IndexEntry[]): void {
    writeRecord(this.storage, `${this.prefix}/${pageIndex}`, page);
  }
}
