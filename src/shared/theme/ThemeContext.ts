import {createContext, useContext, useMemo} from 'react';
import {LIGHT_PALETTE, type Palette} from './palette';

export const ThemeContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(ThemeContext);
}

/** `createStyles` is a module-level function, at the end of the component's file. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
