import {mkdirSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {PreviewBrowser} from '../browser/PreviewBrowser';
import {PROJECT_ROOT} from '../support/paths';

export const GALLERY_DIRECTORY = path.join(PROJECT_ROOT, 'gallery');
const SINGLE_IMAGE_DIRECTORY = path.join(GALLERY_DIRECTORY, 'single');

/** Collects screenshots, and writes one sheet per state with all its variants side by side. */
export class Gallery {
  private readonly imagesByState = new Map<string, Map<string, Buffer>>();

  constructor(private readonly browser: PreviewBrowser) {
    mkdirSync(SINGLE_IMAGE_DIRECTORY, {recursive: true});
  }

  addImage(stateName: string, variantName: string, image: Buffer): void {
    writeFileSync(path.join(SINGLE_IMAGE_DIRECTORY, `${stateName}.${variantName}.png`), image);
    const images = this.imagesByState.get(stateName) ?? new Map<string, Buffer>();
    this.imagesByState.set(stateName, images.set(variantName, image));
  }

  removeState(stateName: string): void {
    for (const directory of [GALLERY_DIRECTORY, SINGLE_IMAGE_DIRECTORY]) {
      readdirSync(directory)
        .filter(fileName => fileName.startsWith(`${stateName}.`))
        .forEach(fileName => rmSync(path.join(directory, fileName)));
    }
  }

  /** Writes the states that were added since the last call. */
  async writeSheets(): Promise<void> {
    for (const [stateName, images] of this.imagesByState) {
      const imageTags = [...images]
        .sort(([a], [b]) => a.localeCompare(b))
        .map(([, image]) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
      const page = await this.browser.openHtml(
        `<main style="display:flex;align-items:start;gap:12px;width:max-content;padding:12px;background:#8792a5">${imageTags.join('')}</main>`,
      );
      await page
        .locator('main')
        .screenshot({path: path.join(GALLERY_DIRECTORY, `${stateName}.png`)});
      await page.close();
    }
    this.imagesByState.clear();
    this.writeIndex();
  }

  private writeIndex(): void {
    const sections = readdirSync(GALLERY_DIRECTORY)
      .filter(fileName => fileName.endsWith('.png'))
      .map(fileName => `<h2>${fileName}</h2><img src="${fileName}" loading="lazy" width="100%">`);
    const head = '<!doctype html><title>Yonna Drive screens</title>';
    writeFileSync(path.join(GALLERY_DIRECTORY, 'index.html'), [head, ...sections].join('\n'));
  }
}
