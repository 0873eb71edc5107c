import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useColors} from '../helpers/theme';
import type {ColorName} from '../helpers/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        {color: colors[color]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({text: {fontVariant: ['tabular-nums']}});

const variantStyles = StyleSheet.create({
  readout: {fontSize: 48, fontWeight: '600'},
  title: {fontSize: 20, fontWeight: '500'},
  rowTitle: {fontSize: 16, fontWeight: '500'},
  body: {fontSize: 15},
  paragraph: {fontSize: 15, lineHeight: 21},
  control: {fontSize: 14, fontWeight: '500'},
  label: {fontSize: 13, fontWeight: '500'},
  caption: {fontSize: 13},
});
