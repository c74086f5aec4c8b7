import type {TFunction} from 'i18next';
import type {Locator, Page} from 'playwright-core';
import type {PreviewPhone} from '../../dev/preview/phone/PreviewPhone';
import type {Language} from '../../src/domain/language';
import {createI18n} from '../../src/shared/i18n/createI18n';

export const PHONE_VIEWPORT = {width: 390, height: 844};

type Role = Parameters<Page['getByRole']>[0];

/** Operates one preview phone as its user does, and reaches its fakes through `run`. */
export class PhonePage {
  /** The app's messages in this phone's language, for finding controls. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n().getFixedT(language);
  }

  /** Presses the visible control whose label contains `name`; the last one, if a sheet repeats it. */
  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, {name}).last().click();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: label}).fill(text);
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  /** React Navigation sets the document's title to the name of the current route. */
  async waitForRoute(routeName: string): Promise<void> {
    await this.page.waitForFunction(name => document.title === name, routeName);
  }

  /**
   * Runs `action` inside the page. It is sent as source text, so it can use only its arguments. Under
   * Jest it cannot use `async`, spread or array destructuring, which Babel compiles to helper calls.
   */
  async run<Result, Argument = undefined>(
    action: (phone: PreviewPhone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    // tsx wraps named functions in a `__name` helper that the page lacks.
    const source = `(__name => (${action})(window.phone, ${JSON.stringify(argument)}))(value => value)`;
    return this.page.evaluate<Result>(source);
  }
}
