import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';
import type {Language} from '../../src/domain/language';
import {findChromium} from '../support/findChromium';
import {PROJECT_ROOT} from '../support/paths';
import {PHONE_VIEWPORT, PhonePage} from './PhonePage';

const ACTION_TIMEOUT_MS = 45_000;

function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (executablePath === null) {
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** A fresh build of the preview, served on a free port, and a Chromium to open it. */
export class PreviewBrowser {
  private constructor(
    private readonly server: ChildProcess,
    private readonly url: string,
    private readonly browser: Browser,
  ) {}

  static async launch(): Promise<PreviewBrowser> {
    // Vite is an ES module with native code, which Jest cannot load into its own process.
    const serverScript = path.join(PROJECT_ROOT, 'scripts', 'browser', 'servePreview.mts');
    const server = spawn(process.execPath, ['--import', 'tsx', serverScript], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
    if (typeof url !== 'string') {
      throw new Error(`The preview build exited with code ${url}`);
    }
    return new PreviewBrowser(server, url, await launchChromium());
  }

  /** One phone that fills the page, on Welcome. */
  async openPhone(language: Language = 'en'): Promise<PhonePage> {
    const page = await this.openPage('phone.html', PHONE_VIEWPORT, language);
    return new PhonePage(page, language);
  }

  /** The page of `npm run dev`: the phones beside their control panel. */
  openControlPanel(): Promise<Page> {
    return this.openPage('index.html', {width: 1440, height: 940}, 'en');
  }

  async openHtml(html: string): Promise<Page> {
    const page = await this.browser.newPage();
    await page.setContent(html);
    return page;
  }

  async close(): Promise<void> {
    await this.browser.close();
    this.server.disconnect();
  }

  private async openPage(
    fileName: string,
    viewport: {width: number; height: number},
    locale: Language,
  ): Promise<Page> {
    const page = await this.browser.newPage({viewport, locale, timezoneId: 'Asia/Tokyo'});
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error => console.error(`Uncaught error in ${fileName}: ${error.stack}`));
    await page.goto(this.url + fileName);
    return page;
  }
}
