import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {ColorsContext} from '../helpers/theme';
import {darkColors, lightColors} from '../helpers/tokens';
import {useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/settings';

export function ThemeProvider({children}: PropsWithChildren) {
  const {theme} = useAppSelector(selectSettings);
  const systemTheme = useColorScheme();
  const isLight = (theme === 'automatic' ? systemTheme : theme) === 'light';
  return (
    <ColorsContext value={isLight ? lightColors : darkColors}>
      {children}
    </ColorsContext>
  );
}
