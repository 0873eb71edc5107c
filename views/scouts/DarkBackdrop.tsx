import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ColorsContext} from '../../helpers/theme';
import {darkColors} from '../../helpers/tokens';

/** Fills a screen with black, and gives its children the dark theme. Pictures are judged against black. */
export function DarkBackdrop({children}: PropsWithChildren) {
  const {left, right, bottom} = useSafeAreaInsets();
  return (
    <ColorsContext value={darkColors}>
      <View
        style={[styles.backdrop, {left: -left, right: -right, bottom: -bottom}]}
      />
      {children}
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, backgroundColor: darkColors.bar},
});
