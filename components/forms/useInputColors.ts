import {Platform, type TextInputProps} from 'react-native';
import {useColors} from '../../helpers/theme';
import {applyOpacity, darkColors} from '../../helpers/tokens';

const SELECTION_OPACITY = 0.35;

/** Returns the color props of a TextInput for the current theme. */
export function useInputColors(): TextInputProps {
  const colors = useColors();
  return {
    placeholderTextColor: colors.textMuted,
    // Android draws selectionColor behind the text unchanged. iOS applies its own opacity.
    selectionColor:
      Platform.OS === 'android'
        ? applyOpacity(colors.accent, SELECTION_OPACITY)
        : colors.accent,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // The default follows the system theme, which can differ from the app's.
    keyboardAppearance: colors === darkColors ? 'dark' : 'light',
  };
}
