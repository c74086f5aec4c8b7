import {DEVICE_SECRET_BYTE_COUNT} from '../../domain/api/callables';
import type {SecretStore} from '../../ports/SecretStore';

/** Installed by react-native-get-random-values, which has no declarations. */
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export const DEVICE_SECRET_KEY = 'deviceSecret';

export function generateDeviceSecret(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(DEVICE_SECRET_BYTE_COUNT));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** The keystore could not be read or written, which says nothing about the account. */
export class KeystoreError extends Error {
  constructor(cause: unknown) {
    super(`Could not access the secret "${DEVICE_SECRET_KEY}": ${String(cause)}`);
  }
}

function throwKeystoreError(cause: unknown): never {
  throw new KeystoreError(cause);
}

/** The phone's only credential. It is cached, because Android locks the keystore with the screen. */
export class DeviceSecret {
  private cachedValue: string | null = null;

  constructor(private readonly secrets: SecretStore) {}

  /** Resolves to null only when no secret is stored. */
  async read(): Promise<string | null> {
    this.cachedValue ??= await this.secrets.get(DEVICE_SECRET_KEY).catch(throwKeystoreError);
    return this.cachedValue;
  }

  async readOrCreate(): Promise<string> {
    return (await this.read()) ?? this.replace();
  }

  /** Resolves only after the new secret is stored, so the server never knows one that is lost. */
  async replace(): Promise<string> {
    const value = generateDeviceSecret();
    await this.secrets.set(DEVICE_SECRET_KEY, value).catch(throwKeystoreError);
    this.cachedValue = value;
    return value;
  }
}
