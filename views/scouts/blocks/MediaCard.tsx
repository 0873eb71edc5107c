import CaretRightFilled from '@ant-design/icons-svg/es/asn/CaretRightFilled';
import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';
import {useInputColors} from '../../../components/forms/useInputColors';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatCaptureTime, formatDuration} from '../../../domain/scout/blocks';
import type {MediaBlock} from '../../../domain/scout/records';
import {useNavigation} from '../../../helpers/navigation';
import {createThemedStyles, useColors} from '../../../helpers/theme';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
  spacing,
} from '../../../helpers/tokens';
import {useAppDispatch} from '../../../store/hooks';
import {setBlockBody} from '../../../store/scouts/blockThunks';
import {Thumbnail} from '../Thumbnail';
import type {BlockProps} from './BlockHost';
import {describeBlock} from './describeBlock';
import {messages} from './messages';
import {PictureCard} from './PictureCard';

export const MAX_CAPTION_LENGTH = 300;

export function MediaCard(props: BlockProps<MediaBlock>) {
  const {block, host, isTyping} = props;
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const inputColors = useInputColors();
  const styles = useThemedStyles();
  const captionLabel = formatMessage(
    block.body ? messages.editCaption : messages.addCaption,
  );

  const caption = isTyping ? (
    <TextInput
      autoFocus
      aria-label={formatMessage(messages.captionField)}
      placeholder={formatMessage(messages.captionField)}
      {...inputColors}
      placeholderTextColor={colors.barTextMuted}
      enterKeyHint="done"
      maxLength={MAX_CAPTION_LENGTH}
      value={block.body}
      onChangeText={body => dispatch(setBlockBody(block.id, body))}
      onSubmitEditing={host.stopTyping}
      style={styles.input}
    />
  ) : (
    <Touchable
      aria-label={captionLabel}
      onPress={() => host.startTyping(block.id)}
      style={styles.captionButton}>
      <Text variant="control" color="barText" numberOfLines={2}>
        {[block.body || captionLabel, formatCaptureTime(block)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Touchable>
  );

  return (
    <PictureCard
      {...props}
      name={describeBlock(block)}
      aspectRatio={block.aspectRatio}
      caption={caption}
      onOpen={() => openScreen('ScoutViewer', {blockId: block.id})}>
      {block.thumbnailFilePath && <Thumbnail path={block.thumbnailFilePath} />}
      {block.kind === 'video' && (
        <View style={styles.playBadge}>
          <Icon icon={CaretRightFilled} color="barText" />
          <Text variant="rowTitle" color="barText">
            {formatDuration(block.durationMs)}
          </Text>
        </View>
      )}
    </PictureCard>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.barText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  captionButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  playBadge: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.scrim,
  },
}));
