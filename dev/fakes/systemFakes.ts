import type {Language} from '../../src/domain/language';
import type {BackgroundTask} from '../../src/ports/BackgroundTask';
import type {Clipboard} from '../../src/ports/Clipboard';
import type {DeviceInfo} from '../../src/ports/DeviceInfo';
import type {KeepAwake} from '../../src/ports/KeepAwake';
import type {ShareSheet} from '../../src/ports/ShareSheet';
import type {UrlOpener} from '../../src/ports/UrlOpener';
import {version} from '../../package.json';

export class FakeBackgroundTask implements BackgroundTask {
  isRunning = false;

  async start(): Promise<void> {
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }
}

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  setString(text: string): void {
    this.text = text;
  }
}

/** Records URLs and opens nothing, so no test or preview dials a number. */
export class FakeUrlOpener implements UrlOpener {
  hasHandler = true;
  readonly openedUrls: string[] = [];

  async open(url: string): Promise<void> {
    if (!this.hasHandler) {
      throw new Error(`No activity handles the URL "${url}"`);
    }
    this.openedUrls.push(url);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedPaths: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(path: string): Promise<void> {
    this.sharedPaths.push(path);
  }
}

export class FakeDeviceInfo implements DeviceInfo {
  os: DeviceInfo['os'] = 'android';
  language: Language = 'en';
  readonly appVersion = version;

  getLanguage(): Language {
    return this.language;
  }
}
