import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  createPictureSurface,
  type MarkupSurface,
} from '../../../domain/scout/markup/surface';
import {createThemedStyles} from '../../../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {DrawingArea} from '../markup/DrawingArea';
import {StrokeLayer} from '../markup/StrokeLayer';
import {useDrawing} from '../markup/useDrawing';
import {ActionsButton} from './ActionsButton';
import type {BlockProps} from './BlockHost';
import {messages} from './messages';

const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

interface PictureCardProps extends BlockProps, PropsWithChildren {
  name: string;
  aspectRatio: number;
  /** Lies over the picture's lower edge, except during markup. */
  caption: ReactNode;
  /** Returning null hides the markup and prevents drawing. */
  createSurface?: (width: number) => MarkupSurface | null;
  onOpen?: () => void;
}

/** A picture, given as children, beneath its markup. */
export function PictureCard({
  block,
  host,
  isMarkingUp,
  drawing,
  name,
  aspectRatio,
  caption,
  createSurface = createPictureSurface,
  onOpen,
  children,
}: PictureCardProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const maxWidth =
    useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;
  const {width, onLayout} = useLayoutSize();
  const surface = useMemo(() => createSurface(width), [createSurface, width]);

  return (
    <View style={[styles.card, block.kind === 'plot' && styles.aboveCaption]}>
      <View
        testID={`picture:${block.id}`}
        onLayout={onLayout}
        style={[styles.picture, {aspectRatio, maxWidth}]}>
        <Pressable
          role="button"
          aria-label={formatMessage(messages.open, {name})}
          disabled={isMarkingUp || !onOpen}
          onPress={onOpen}
          onLongPress={() => host.heldBlockId.setValue(block.id)}
          onPressOut={() => host.heldBlockId.setValue(null)}
          style={({pressed}) => [styles.content, pressed && styles.pressed]}>
          {children}
        </Pressable>
        {surface && (
          <PictureMarkup block={block} surface={surface} drawing={drawing} />
        )}
      </View>
      {!isMarkingUp && (
        <View style={styles.captionBar}>
          <View style={styles.caption}>{caption}</View>
          <ActionsButton block={block} host={host} color="barText" />
        </View>
      )}
    </View>
  );
}

function PictureMarkup({
  block,
  surface,
  drawing,
}: Pick<BlockProps, 'block' | 'drawing'> & {surface: MarkupSurface}) {
  const {markup, drawHandlers} = useDrawing(block, surface, drawing);
  return (
    <>
      <StrokeLayer markup={markup} surface={surface} />
      {drawHandlers && (
        <DrawingArea blockId={block.id} handlers={drawHandlers} />
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 3 * MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  aboveCaption: {paddingBottom: MIN_TOUCH_SIZE},
  picture: {width: '100%'},
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.7},
  captionBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.scrim,
  },
  caption: {flex: 1},
}));
