import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/tokens';
import {Button, type ButtonProps} from './Button';

function stretchButton(child: ReactNode): ReactNode {
  return isValidElement<ButtonProps>(child) && child.type === Button
    ? cloneElement(child, {style: [styles.button, child.props.style]})
    : child;
}

/** Gives its buttons equal widths and heights. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.cell}>{stretchButton(child)}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1, justifyContent: 'center'},
  button: {flexGrow: 1},
});
