import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useContext, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonMessages} from '../helpers/messages';
import {useIsScreenVisible} from '../helpers/navigation';
import {createThemedStyles} from '../helpers/theme';
import {ToastContext, type Toast} from '../helpers/toast';
import {CONTROL_HEIGHT, CORNER_RADIUS, spacing} from '../helpers/tokens';
import {useObservable} from '../helpers/useObservable';
import {Button} from './Button';
import {Icon} from './icons/Icon';
import {Text} from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears a BottomBar. */
const BOTTOM_OFFSET = CONTROL_HEIGHT + 3 * spacing.md;

export function ToastHost() {
  const toast = useObservable(useContext(ToastContext));
  return useIsScreenVisible() && toast ? <ToastView toast={toast} /> : null;
}

function ToastView({toast}: {toast: Toast}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const {setValue: setToast} = useContext(ToastContext);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [setToast, toast]);

  function undoAction() {
    setToast(null);
    toast.onUndo?.();
  }

  return (
    <View style={[styles.host, {bottom: BOTTOM_OFFSET + insets.bottom}]}>
      <View style={styles.toast}>
        {toast.isError && (
          <Icon icon={WarningOutlined} size={18} color="danger" />
        )}
        <Text role="alert" numberOfLines={5} style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Button
            variant="plain"
            label={formatMessage(commonMessages.undo)}
            onPress={undoAction}
          />
        )}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  message: {flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm},
}));
