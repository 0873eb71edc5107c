import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import {useState, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../helpers/tokens';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {ActionSheet, type Action} from './sheets/ActionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MIN_TILE_WIDTH = 320;

interface PictureTileProps {
  title: string;
  caption: string;
  onPress: () => void;
  actions?: Action[];
}

export function usePictureColumnCount(): number {
  return Math.max(1, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
}

/** A picture, given as children, with a caption over its lower edge. */
export function PictureTile({
  title,
  caption,
  onPress,
  actions,
  children,
}: PropsWithChildren<PictureTileProps>) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <View>
      <Touchable
        onPress={() => onPress()}
        onLongPress={actions && openSheet}
        style={styles.tile}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {children}
        </View>
        <View style={styles.caption}>
          <Text variant="rowTitle" color="barText" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="barText" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </Touchable>
      {actions && (
        <IconButton
          icon={MoreOutlined}
          color="barText"
          label={formatMessage(messages.rowActions, {name: title})}
          onPress={openSheet}
          style={styles.actionsButton}
        />
      )}
      {actions && isSheetOpen && (
        <ActionSheet
          title={title}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: 16 / 10,
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  caption: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: MIN_TOUCH_SIZE,
    backgroundColor: colors.scrim,
  },
  actionsButton: {position: 'absolute', right: 0, bottom: spacing.xs},
}));
