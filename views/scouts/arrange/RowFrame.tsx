import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import type {ComponentProps, PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {Icon} from '../../../components/icons/Icon';
import {createThemedStyles} from '../../../helpers/theme';
import {spacing} from '../../../helpers/tokens';

export const HANDLE_WIDTH = 52;
/** Two lines of a row's title. */
const ROW_TEXT_HEIGHT = 48;

export function useRowHeight(): number {
  const {fontScale} = useWindowDimensions();
  return Math.ceil(ROW_TEXT_HEIGHT * Math.max(1, fontScale)) + 2 * spacing.md;
}

/** A row of fixed height with a drag handle. Without children it is the drop target. */
export function RowFrame({children}: PropsWithChildren) {
  const styles = useThemedStyles();
  return (
    <View style={[styles.row, {height: useRowHeight()}]}>
      <View style={styles.content}>{children}</View>
      <View style={styles.handle}>
        {children && <Icon icon={MenuOutlined} size={20} color="textMuted" />}
      </View>
    </View>
  );
}

/** The row that follows the finger. */
export function DraggedRowFrame({
  style,
  children,
}: PropsWithChildren<Pick<ComponentProps<typeof Animated.View>, 'style'>>) {
  return (
    <Animated.View style={[useThemedStyles().draggedRow, style]}>
      <RowFrame>{children}</RowFrame>
    </Animated.View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: {flex: 1, overflow: 'hidden'},
  handle: {width: HANDLE_WIDTH, alignItems: 'center'},
  draggedRow: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
}));
