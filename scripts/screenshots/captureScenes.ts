import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES, type Language} from '../../src/domain/language';
import type {PhonePage} from '../browser/PhonePage';
import {PreviewBrowser} from '../browser/PreviewBrowser';
import {runCommand} from '../support/runCommand';
import {captureVariants} from './captureVariants';
import {Gallery, GALLERY_DIRECTORY} from './Gallery';
import type {Scene} from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** These run one language at a time: concurrent transactions can deadlock in the emulator. */
const SEQUENTIAL_AREA_NAMES = ['auth', 'family'];

interface NamedScene {
  areaName: string;
  sceneName: string;
  scene: Scene;
}

/** A filter is an area, such as `drive`, or one scene, such as `drive/result`. */
async function loadScenes(filters: string[]): Promise<NamedScene[]> {
  const namedScenes: NamedScene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const areaName = path.parse(fileName).name;
    if (filters.length === 0 || filters.some(filter => filter.split('/')[0] === areaName)) {
      const {scenes}: {scenes: Record<string, Scene>} = await import(
        path.join(SCENE_DIRECTORY, fileName)
      );
      namedScenes.push(
        ...Object.entries(scenes).map(([sceneName, scene]) => ({areaName, sceneName, scene})),
      );
    }
  }
  return namedScenes.filter(
    ({areaName, sceneName}) =>
      filters.length === 0 ||
      filters.includes(areaName) ||
      filters.includes(`${areaName}/${sceneName}`),
  );
}

async function runScene(
  browser: PreviewBrowser,
  gallery: Gallery,
  {areaName, sceneName, scene}: NamedScene,
  language: Language,
): Promise<void> {
  const phones: PhonePage[] = [];

  async function openPhone(): Promise<PhonePage> {
    const phone = await browser.openPhone(language);
    phone.page.on('pageerror', () => (process.exitCode = 1));
    phones.push(phone);
    return phone;
  }

  async function capture(name: string, phone = phones[0], anchorText?: string): Promise<void> {
    const stateName = `${areaName}-${name}`;
    const anchor = anchorText === undefined ? undefined : phone.findText(anchorText);
    for (const {variantName, image, findings} of await captureVariants(phone.page, anchor)) {
      gallery.addImage(stateName, `${variantName}-${language}`, image);
      for (const finding of findings) {
        console.error(`Audit of ${stateName}.${variantName}-${language} failed: ${finding}`);
        process.exitCode = 1;
      }
    }
  }

  try {
    await scene({phone: await openPhone(), openPhone, capture});
  } catch (error) {
    console.error(`Scene ${areaName}/${sceneName} failed in language "${language}"`, error);
    await capture(`${sceneName}-failure`);
    process.exitCode = 1;
  }
  await Promise.all(phones.map(phone => phone.page.close()));
}

async function runInEachLanguage(
  browser: PreviewBrowser,
  gallery: Gallery,
  namedScene: NamedScene,
): Promise<void> {
  if (SEQUENTIAL_AREA_NAMES.includes(namedScene.areaName)) {
    for (const language of LANGUAGES) {
      await runScene(browser, gallery, namedScene, language);
    }
  } else {
    await Promise.all(LANGUAGES.map(language => runScene(browser, gallery, namedScene, language)));
  }
}

runCommand(async () => {
  const filters = process.argv.slice(2);
  const namedScenes = await loadScenes(filters);
  if (namedScenes.length === 0) {
    throw new Error(`No scene matches "${filters.join(' ')}"`);
  }
  if (filters.length === 0) {
    rmSync(GALLERY_DIRECTORY, {recursive: true, force: true});
  }
  const browser = await PreviewBrowser.launch();
  try {
    const gallery = new Gallery(browser);
    for (const namedScene of namedScenes) {
      gallery.removeState(`${namedScene.areaName}-${namedScene.sceneName}-failure`);
      await runInEachLanguage(browser, gallery, namedScene);
      await gallery.writeSheets();
    }
    console.log(`Wrote ${path.join(GALLERY_DIRECTORY, 'index.html')}`);
  } finally {
    await browser.close();
  }
});
