/** Spaces, zero-width characters and the dashes of Japanese keyboards, which NFKC leaves. */
const SEPARATOR_PATTERN =
  /[\s\u200b-\u200f\u202a-\u202e\u2060\u2010-\u2015\u2212\u2500\u30fb\u30fc-]/g;

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** For invite and transfer codes: `ａｂ３ ｋ７ｍ` becomes `AB3K7M`. */
export function normalizeCode(text: string): string {
  return removeSeparators(text).toUpperCase();
}

/** `（０９８）０００ー００００` becomes `0980000000`, and `♯８１３９` becomes `#8139`. */
export function normalizePhoneNumber(text: string): string {
  return removeSeparators(text)
    .replace(/[().]/g, '')
    .replace(/\u266f/g, '#');
}

/** Keeps the name as typed, on one line and without surrounding spaces. */
export function normalizeDisplayName(text: string): string {
  return text.replace(/[\t\n\v\f\r\u2028\u2029]+/g, ' ').trim();
}
