import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import PlayCircleFilled from '@ant-design/icons-svg/es/asn/PlayCircleFilled';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {listLookColors} from '../../domain/console/lookColors';
import type {Rig} from '../../domain/console/Rig';
import {createThemedStyles} from '../../helpers/theme';
import {
  applyOpacity,
  CORNER_RADIUS,
  PILL_RADIUS,
  spacing,
} from '../../helpers/tokens';
import {IconButton} from '../IconButton';
import {Icon} from '../icons/Icon';
import {MAX_CAPTION_SCALE, MAX_TITLE_SCALE} from '../output/textScale';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {describeEffect, describeLevels} from './lookText';
import {lookMessages} from './messages';
import {isEffect, isPalette, type LookRecord} from './useLooks';

const MAX_COLOR_COUNT = 8;

interface LookTileProps {
  record: LookRecord;
  rig: Rig;
  isActive: boolean;
  onPress: () => void;
  onShowActions: () => void;
}

function listTileColors(rig: Rig, record: LookRecord): string[] {
  return isEffect(record) || (isPalette(record) && record.kind !== 'color')
    ? []
    : listLookColors(rig, record.levels).slice(0, MAX_COLOR_COUNT);
}

export function LookTile({
  record,
  rig,
  isActive,
  onPress,
  onShowActions,
}: LookTileProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const colors = useMemo(() => listTileColors(rig, record), [rig, record]);
  return (
    <View style={[styles.tile, isActive && styles.activeTile]}>
      <Touchable
        aria-label={record.name}
        aria-selected={isActive}
        onPress={onPress}
        style={styles.content}>
        <View style={styles.title}>
          {isActive && (
            <Icon icon={PlayCircleFilled} size={16} color="accent" />
          )}
          <Text
            variant="rowTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.fill}>
            {record.name}
          </Text>
        </View>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={styles.summary}>
          {isEffect(record) ? describeEffect(record) : describeLevels(record)}
        </Text>
        <View style={styles.colors}>
          {colors.map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.fill, {backgroundColor}]}
            />
          ))}
        </View>
      </Touchable>
      <IconButton
        icon={MoreOutlined}
        color="textMuted"
        label={formatMessage(lookMessages.actions, {name: record.name})}
        onPress={onShowActions}
        style={styles.more}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    margin: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  activeTile: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent),
  },
  content: {flexGrow: 1, gap: 2, padding: spacing.md},
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.xl,
  },
  fill: {flex: 1},
  summary: {flexGrow: 1, paddingBottom: spacing.sm},
  colors: {
    height: 6,
    flexDirection: 'row',
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  more: {position: 'absolute', top: 0, right: 0},
}));
