export const PERMISSION_NAMES = ['location', 'camera', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * - `denied`: not granted, and the system prompt can still be shown.
 * - `blocked`: only the system settings can grant it. Android reports it from `request` only.
 * - `approximate`: location is granted without precise accuracy.
 * - `unavailable`: the device lacks the feature, or it is switched off.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'approximate' | 'unavailable';

export interface PermissionGateway {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
