import {createStore} from 'zustand/vanilla';
import {
  PERMISSION_NAMES,
  type PermissionGateway,
  type PermissionName,
  type PermissionStatus,
} from '../../ports/PermissionGateway';

/** Null until the first check completes. */
type PermissionStatuses = Record<PermissionName, PermissionStatus | null>;

export class PermissionService {
  readonly statuses = createStore<PermissionStatuses>(() => ({
    location: null,
    camera: null,
    notifications: null,
  }));

  constructor(private readonly gateway: PermissionGateway) {}

  /** Reads the status without prompting. */
  async check(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.gateway.check(name);
    // Android's check reports a blocked permission as denied.
    const isStillBlocked = status === 'denied' && this.statuses.getState()[name] === 'blocked';
    return this.publish(name, isStillBlocked ? 'blocked' : status);
  }

  async checkAll(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(name => this.check(name)));
  }

  /** Shows the system prompt. Screens give the reason first, through `usePermissionPrompt`. */
  async request(name: PermissionName): Promise<PermissionStatus> {
    return this.publish(name, await this.gateway.request(name));
  }

  openSettings(): Promise<void> {
    return this.gateway.openSettings();
  }

  private publish(name: PermissionName, status: PermissionStatus): PermissionStatus {
    this.statuses.setState({[name]: status});
    return status;
  }
}
