import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../helpers/theme';
import {spacing} from '../helpers/tokens';
import {IconButton} from './IconButton';
import {Icon} from './icons/Icon';
import {messages} from './messages';
import {Row, type RowProps} from './Row';
import {ActionSheet, type Action} from './sheets/ActionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_SWIPE_ACTION_COUNT = 2;
/** Lets the back swipe of iOS start first. */
const MIN_RIGHTWARD_DRAG = 30;

interface SwipeRowProps extends Omit<RowProps, 'onLongPress'> {
  /** The row's button lists them all; a swipe reveals the last two. */
  actions: Action[];
}

export function SwipeRow({actions, accessory, ...rowProps}: SwipeRowProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A list recycles its rows, and an open swipe must not pass to another item.
  useEffect(() => {
    if (isSwipedRef.current) {
      swipeableRef.current?.close();
    }
  }, [rowProps.title]);

  function renderSwipeActions() {
    // Screen readers use the row's button instead.
    return (
      <View aria-hidden style={styles.actions}>
        {actions.slice(-MAX_SWIPE_ACTION_COUNT).map(action => (
          <Touchable
            key={action.label}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
            style={[styles.action, action.isDestructive && styles.destructive]}>
            {action.icon && (
              <Icon icon={action.icon} size={18} color="onFill" />
            )}
            <Text variant="label" color="onFill">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={MIN_RIGHTWARD_DRAG}
      overshootRight={false}
      onSwipeableWillOpen={() => (isSwipedRef.current = true)}
      onSwipeableWillClose={() => (isSwipedRef.current = false)}
      renderRightActions={renderSwipeActions}
      childrenContainerStyle={styles.row}>
      <Row
        {...rowProps}
        onLongPress={() => setIsSheetOpen(true)}
        accessory={
          <>
            {accessory}
            <IconButton
              icon={MoreOutlined}
              color="textMuted"
              label={formatMessage(messages.rowActions, {name: rowProps.title})}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        }
      />
      {isSheetOpen && (
        <ActionSheet
          title={rowProps.title}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Swipeable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {backgroundColor: colors.background},
  actions: {flexDirection: 'row'},
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.dataFill,
  },
  destructive: {backgroundColor: colors.dangerFill},
}));
