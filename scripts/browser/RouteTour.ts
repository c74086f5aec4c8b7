import type {ParseKeys} from 'i18next';
import {createClipFixture} from '../../dev/video/createClipFixture';
import {auditScreen} from './auditScreen';
import type {PhonePage} from './PhonePage';
import {holdCallables} from './serverFaults';

const SETTINGS_ROUTES = [
  ['EditProfile', 'auth.profile.agentPhone'],
  ['Permissions', 'settings.permissions.title'],
  ['SafetyNotice', 'settings.about.safetyNotice'],
  ['Privacy', 'settings.privacy.title'],
  ['Credits', 'credits.title'],
  ['TransferOut', 'settings.transferOut.title'],
  ['DeleteAccount', 'settings.deleteAccount.title'],
] as const;

/** Takes a fresh install through every route of the app, and audits each screen. */
export class RouteTour {
  private readonly findingsByRoute: Record<string, string[]> = {};

  /** `relative` is a second fresh install, for the family link. */
  constructor(
    private readonly phone: PhonePage,
    private readonly relative: PhonePage,
  ) {}

  async auditAllRoutes(): Promise<Record<string, string[]>> {
    await this.auditSignIn();
    await this.auditHome();
    await this.auditDrives();
    await this.auditRecords();
    await this.auditNavigate();
    await this.auditFamily();
    await this.auditSettings();
    await this.auditAccountEnd();
    return this.findingsByRoute;
  }

  private async auditSignIn(): Promise<void> {
    const {phone} = this;
    await phone.run(({device}) => device.permissionGateway.grantAll());
    await this.audit('Welcome');
    await this.visit('TransferIn', 'auth.welcome.transfer');
    await this.open('ProfileSetup', 'auth.welcome.signIn');
    await phone.fill(phone.t('auth.profile.displayName'), 'Kazuko');
    await this.open('Home', 'auth.profile.setupSubmit');
  }

  private async auditHome(): Promise<void> {
    const {phone} = this;
    await this.visit('Emergency', 'home.emergency.title');
    await phone.run(({services: {aptitudeResults, clock}}) =>
      aptitudeResults.save({
        id: crypto.randomUUID(),
        takenAt: clock.now(),
        grade: 'B',
        cognitionScore: 74,
        visualScore: 80,
        medianReactionMs: 720,
        accuracyPercent: 95,
        shared: false,
      }),
    );
    await this.open('Aptitude', 'home.tiles.aptitude');
    await phone.press(phone.t('common.grade', {grade: 'B'}));
    await this.audit('AptitudeResult');
    await this.goBack();
    await this.open('AptitudeCheck', 'aptitude.intro.start');
    await this.restart();
  }

  private async auditDrives(): Promise<void> {
    const {phone} = this;
    await this.open('Drive', 'common.startDrive');
    await this.open('DriveDiscarded', 'drive.stop');
    await this.goBack();
    // Simulated minutes would time out the requests of a phone that is online.
    await phone.run(preview => preview.setOnline(false));
    await this.open('Drive', 'common.startDrive');
    await phone.run(({simulator}) => simulator.runDrive({distanceKm: 2.5}));
    await this.open('DriveResult', 'drive.stop');
    await this.open('Trophies', 'trophies.newTrophy');
    await phone.run(preview => preview.setOnline(true));
    await this.restart();
  }

  private async auditRecords(): Promise<void> {
    const {phone} = this;
    await phone.run(
      ({device, services: {clips}}, clip) => {
        const video = device.videoRecorder.createVideo(clip.durationMs);
        device.files.writeBytes(clips.getPath(clip.id), video);
        clips.save(clip);
      },
      createClipFixture({trigger: 'manual'}),
    );
    await this.open('Records', 'common.tabs.records', 'tab');
    await this.open('Records', 'records.clips', 'tab');
    await this.visit('ClipPlayer', 'clips.trigger.manual');
  }

  private async auditNavigate(): Promise<void> {
    const {phone} = this;
    await phone.run(({services, simulator}) => {
      services.destinations.add({...simulator.position, label: 'Clinic', isHome: false});
    });
    await this.open('Navigate', 'common.tabs.navigate', 'tab');
    await this.visit('AddDestination', 'navigate.add');
    await phone.press(phone.t('navigate.saved.edit', {label: 'Clinic'}));
    await this.visit('RenameDestination', 'navigate.edit.rename');
  }

  private async auditFamily(): Promise<void> {
    await this.relative.run(preview => preview.signUp('Yumi'));
    const {code} = await this.relative.run(({services}) => services.family.invites.getOrCreate());
    await this.phone.run(({services}, text) => services.family.links.redeemInviteCode(text), code);
    await this.open('Family', 'common.tabs.family', 'tab');
    await this.visit('WatchedDriver', 'family.drivers.open');
    await this.visit('Feed', 'family.feed.title');
    await this.visit('Invite', 'family.watchers.add');
    await this.visit('Join', 'family.drivers.add');
  }

  private async auditSettings(): Promise<void> {
    await this.open('Settings', 'common.tabs.settings', 'tab');
    for (const [routeName, labelKey] of SETTINGS_ROUTES) {
      await this.visit(routeName, labelKey);
    }
  }

  private async auditAccountEnd(): Promise<void> {
    const {phone} = this;
    await holdCallables(phone);
    await phone.run(({services}) => services.account.requestDeletion());
    await this.audit('AccountDeleting');
    await phone.page.unrouteAll();
    // The server does not know an account that was seeded on the phone.
    await phone.run(preview => {
      preview.signInLocally();
      preview.setOnline(true);
    });
    await this.audit('AccountMoved');
  }

  private async audit(routeName: string): Promise<void> {
    await this.phone.waitForRoute(routeName);
    const findings = await auditScreen(this.phone.page);
    this.findingsByRoute[routeName] = [...(this.findingsByRoute[routeName] ?? []), ...findings];
  }

  private async open(routeName: string, labelKey: ParseKeys, role?: 'tab'): Promise<void> {
    await this.phone.press(this.phone.t(labelKey), role);
    await this.audit(routeName);
  }

  private async visit(routeName: string, labelKey: ParseKeys): Promise<void> {
    await this.open(routeName, labelKey);
    await this.goBack();
  }

  private goBack(): Promise<void> {
    return this.phone.press(this.phone.t('common.back'));
  }

  private async restart(): Promise<void> {
    await this.phone.run(preview => preview.restart());
    await this.audit('Home');
  }
}
