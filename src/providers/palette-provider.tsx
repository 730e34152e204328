import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';
import { useAppStore } from '@/hooks/use-app-store';

const PaletteContext = createContext<Palette>(PALETTES.light);

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])),
  );
}

type Props = { children: ReactNode };

export function PaletteProvider({ children }: Props): ReactElement {
  const appearance = useAppStore('settings', (state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={createCssVariables(palette)}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** For colours passed as props or chosen at run time. Static ones use classes (`bg-card`). */
export function usePalette(): Palette {
  return use(PaletteContext);
}
