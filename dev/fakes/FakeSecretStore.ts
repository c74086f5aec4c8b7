import type {SecretStore} from '../../src/ports/SecretStore';

export class FakeSecretStore implements SecretStore {
  /** Android's keystore rejects every call while the phone is locked. */
  isLocked = false;
  readonly values = new Map<string, string>();

  async get(key: string): Promise<string | null> {
    this.assertUnlocked();
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    this.assertUnlocked();
    this.values.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.assertUnlocked();
    this.values.delete(key);
  }

  async clear(): Promise<void> {
    this.assertUnlocked();
    this.values.clear();
  }

  private assertUnlocked(): void {
    if (this.isLocked) {
      throw new Error('The keystore is unavailable while the device is locked');
    }
  }
}
