import type {KeyValueStorage} from '../../src/ports/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  /** Decides, for each write, whether it throws as MMKV does on a full disk. */
  shouldFailWrite: (key: string) => boolean = () => false;

  private readonly values: Map<string, string>;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    if (this.shouldFailWrite(key)) {
      throw new Error(`Failed to set value for key "${key}"`);
    }
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  clearAll(): void {
    this.values.clear();
  }

  trim(): void {
    // A Map holds no space for removed values.
  }

  exportValues(): Record<string, string> {
    return Object.fromEntries(this.values);
  }
}
