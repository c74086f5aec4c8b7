import {usePalette} from '../theme/ThemeContext';

const LIGHT_MAP_COLORS = {
  sea: '#D4E7FB',
  land: '#EEF1EA',
  coast: '#BFCFDD',
  road: '#FFFFFF',
  roadCasing: '#D9DDD3',
  /** Town borders and the grid. */
  rule: '#D8DED3',
  label: '#565C63',
};

const DARK_MAP_COLORS: typeof LIGHT_MAP_COLORS = {
  sea: '#0E2038',
  land: '#253246',
  coast: '#35496A',
  road: '#52637D',
  roadCasing: '#1E293B',
  rule: '#324158',
  label: '#B4C0D1',
};

export function useMapColors(): typeof LIGHT_MAP_COLORS {
  return usePalette().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
