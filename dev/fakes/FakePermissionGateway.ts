import type {
  PermissionGateway,
  PermissionName,
  PermissionStatus,
} from '../../src/ports/PermissionGateway';

type Statuses = Record<PermissionName, PermissionStatus>;

export class FakePermissionGateway implements PermissionGateway {
  /** A fresh install has been granted nothing. */
  readonly statuses: Statuses = {location: 'denied', camera: 'denied', notifications: 'denied'};
  /** What the user chooses at each system prompt. */
  readonly answers: Statuses = {location: 'granted', camera: 'granted', notifications: 'granted'};
  readonly requestedNames: PermissionName[] = [];
  settingsOpenCount = 0;

  async check(name: PermissionName): Promise<PermissionStatus> {
    // Android's check never reports `blocked`.
    return this.statuses[name] === 'blocked' ? 'denied' : this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.answers[name];
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  grantAll(): void {
    Object.assign(this.statuses, {
      location: 'granted',
      camera: 'granted',
      notifications: 'granted',
    });
  }
}
