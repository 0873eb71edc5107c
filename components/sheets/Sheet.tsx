import CloseOutlined from '@ant-design/icons-svg/es/asn/CloseOutlined';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useIntl} from 'react-intl';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {commonMessages} from '../../helpers/messages';
import {useIsScreenVisible} from '../../helpers/navigation';
import {createThemedStyles, useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Portal} from './Portal';

const ENTER_DURATION_MS = 160;
const ENTER_DISTANCE = 32;
const SHEET_RADIUS = 20;
/** Below this height, as in landscape with the keyboard open, the header and footer scroll with the body. */
const COMPACT_HEIGHT = 240;
/** Below this height, as on a phone in landscape, a full-height sheet has no margin. */
const COMPACT_LIST_HEIGHT = 400;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
  /** Gives children the full height with no padding or scroll view, for a virtualized list. */
  isFullHeight?: boolean;
  /** Ignores taps outside the sheet, so that a stray one loses no input or work. */
  isPersistent?: boolean;
}

/** A panel over the screen: at the bottom on a phone, centered on a tablet. Mount it to open it. */
export function Sheet(props: SheetProps) {
  // A tap does not blur a native input. This runs before the panel mounts, so its autoFocus still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function useHardwareBack(onBack: () => void) {
  const isScreenVisible = useIsScreenVisible();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS === 'android' && isScreenVisible) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handleBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isScreenVisible]);
}

function SheetPanel({
  title,
  onClose,
  footer,
  isFullHeight,
  isPersistent,
  children,
}: SheetProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const [isCompact, setIsCompact] = useState(false);
  const compactHeight = isFullHeight ? COMPACT_LIST_HEIGHT : COMPACT_HEIGHT;
  const hasFixedBars = isFullHeight || !isCompact;
  useHardwareBack(onClose);

  const offsetY = useSharedValue(ENTER_DISTANCE);
  useEffect(
    () => offsetY.set(withTiming(0, {duration: ENTER_DURATION_MS})),
    [offsetY],
  );
  const enterStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));

  const headerBar = (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        style={styles.fill}>
        {title}
      </Text>
      <IconButton
        icon={CloseOutlined}
        color="textMuted"
        label={formatMessage(commonMessages.close)}
        onPress={onClose}
      />
    </View>
  );
  const footerBar = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <View
      onLayout={({nativeEvent}) =>
        setIsCompact(nativeEvent.layout.height < compactHeight)
      }
      style={[
        styles.overlay,
        isWide && styles.wideOverlay,
        isCompact && styles.compactOverlay,
      ]}>
      <Pressable
        aria-hidden
        disabled={isPersistent}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide && styles.widePanel,
          isFullHeight && styles.fullHeightPanel,
          enterStyle,
        ]}>
        {hasFixedBars && headerBar}
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}>
            {!hasFixedBars && headerBar}
            <View style={styles.body}>{children}</View>
            {!hasFixedBars && footerBar}
          </ScrollView>
        )}
        {hasFixedBars && footerBar}
        {!isWide && <SafeAreaView edges={['bottom']} />}
      </Animated.View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    backgroundColor: colors.scrim,
  },
  wideOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
    paddingTop: spacing.md,
  },
  compactOverlay: {paddingTop: 0, paddingBottom: 0},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  widePanel: {width: 540, borderRadius: SHEET_RADIUS, borderWidth: 1},
  fullHeightPanel: {flexGrow: 1},
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
}));
