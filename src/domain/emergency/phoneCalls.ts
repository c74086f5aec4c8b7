export const PUBLIC_NUMBERS = {
  ambulance: '119',
  police: '110',
  jaf: '#8139',
  roadEmergency: '#9910',
} as const;
export type PublicLine = keyof typeof PUBLIC_NUMBERS;

/** Null when `os` cannot dial `phoneNumber`: iOS ignores a `tel:` URL that contains `#` or `*`. */
export function createTelUrl(phoneNumber: string, os: 'android' | 'ios'): string | null {
  if (os === 'ios' && /[#*]/.test(phoneNumber)) {
    return null;
  }
  // An unescaped `#` starts the URL's fragment.
  return `tel:${phoneNumber.replace(/#/g, '%23')}`;
}
