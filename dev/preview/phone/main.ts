import {emulateFontScale} from './emulateFontScale';
import {PreviewPhone} from './PreviewPhone';

declare global {
  interface Window {
    /** The handle of the control panel and of the browser tests. */
    phone: PreviewPhone;
    setFontScale(fontScale: number): void;
  }
}

const container = document.getElementById('root');
if (container === null) {
  throw new Error('phone.html has no element with the ID "root"');
}

window.setFontScale = emulateFontScale();
window.phone = new PreviewPhone(container);
window.phone.setLanguage(navigator.language.startsWith('ja') ? 'ja' : 'en');
window.phone.restart();
