import { mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './colors';

/** Converts "#0A6FE0" to "10 111 224", the form that Tailwind's opacity modifiers need. */
function convertToChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
    .join(' ');
}

const THEME_VARIABLES = mapValues(PALETTES, palette =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, color]) => [
        `--${token}`,
        convertToChannels(color),
      ]),
    ),
  ),
);

const PaletteContext = createContext(PALETTES.light);

/** Colours for props that take no class, such as icons, SVG and the inside of a Modal. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

interface Props {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: Props): ReactNode {
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={THEME_VARIABLES[scheme]} className="flex-1 bg-background">
        {children}
      </View>
    </PaletteContext>
  );
}
