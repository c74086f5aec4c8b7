const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Folds the differences that typing introduces: character width, case, katakana against hiragana,
 * Latin diacritics, and punctuation, including the long-vowel mark that is often typed for a hyphen.
 * Spaces and line breaks are kept.
 */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[-‐‑–—−ー~〜・'’.,、。()「」]/g, '')
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}
