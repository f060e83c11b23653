import { createContext, useContext } from 'react';

import { LIGHT_PALETTE, type Palette } from '../styles/palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export const usePalette = (): Palette => useContext(PaletteContext);
