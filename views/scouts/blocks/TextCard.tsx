import {useMemo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import {listStrokes} from '../../../domain/scout/markup/drawList';
import {toggleChecked} from '../../../domain/scout/text/editing';
import {getBlockLines, type Line} from '../../../domain/scout/text/lines';
import {createThemedStyles} from '../../../helpers/theme';
import {
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {useAppDispatch} from '../../../store/hooks';
import {setBlockBody} from '../../../store/scouts/blockThunks';
import {GrowingInput, INPUT_PADDING} from '../GrowingInput';
import {DrawingArea} from '../markup/DrawingArea';
import {StrokeLayer} from '../markup/StrokeLayer';
import {useDrawing} from '../markup/useDrawing';
import {ActionsButton} from './ActionsButton';
import type {BlockProps} from './BlockHost';
import {messages} from './messages';
import {NoteEditor} from './NoteEditor';
import {TextLine} from './TextLine';
import {useTextSurface} from './useTextSurface';

const COLLAPSED_TRANSCRIPT_ROW_COUNT = 3;

interface TextCardProps extends BlockProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the default press, which edits the text. */
  onOpen?: () => void;
}

/** A card with a block's text, whose markup is anchored to its words. */
export function TextCard({
  block,
  host,
  isTyping,
  isMarkingUp,
  drawing,
  header,
  footer,
  onOpen,
}: TextCardProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles();
  const {width, onLayout} = useLayoutSize();
  const lines = useMemo(
    () => (block.body === '' ? [] : getBlockLines(block)),
    [block],
  );
  const isMeasured = isMarkingUp || listStrokes(block.markup).length > 0;
  const {surface, measurer} = useTextSurface(lines, isMeasured);
  const {markup, drawHandlers} = useDrawing(block, surface, drawing);
  const isMemo = block.kind === 'memo';
  const textStyle = [styles.text, !header && styles.besideActions];

  const changeBody = (body: string) => dispatch(setBlockBody(block.id, body));
  const toggleItem = (line: Line) =>
    changeBody(toggleChecked(block.body, line));

  return (
    <View
      onLayout={onLayout}
      style={[styles.card, isTyping && styles.typingCard]}>
      {!isTyping && (
        <Pressable
          role="button"
          aria-label={
            onOpen
              ? formatMessage(messages.open, {name: block.body})
              : formatMessage(
                  isMemo ? messages.editTranscript : messages.editNote,
                )
          }
          disabled={isMarkingUp}
          onPress={onOpen ?? (() => host.startTyping(block.id))}
          onLongPress={() => host.heldBlockId.setValue(block.id)}
          onPressOut={() => host.heldBlockId.setValue(null)}
          style={({pressed}) => [
            StyleSheet.absoluteFill,
            pressed && styles.pressed,
          ]}
        />
      )}
      {header && (
        <View style={[styles.text, styles.besideActions]}>{header}</View>
      )}
      {isTyping && (
        <View style={[textStyle, !header && styles.inputs]}>
          {isMemo ? (
            <GrowingInput
              autoFocus
              aria-label={formatMessage(messages.transcriptField)}
              placeholder={formatMessage(messages.transcriptPlaceholder)}
              value={block.body}
              onChangeText={changeBody}
            />
          ) : (
            <NoteEditor block={block} host={host} onToggle={toggleItem} />
          )}
        </View>
      )}
      {!isTyping && lines.length > 0 && (
        // The key makes every word report its position again after a reflow.
        <View
          key={isMeasured ? `${width} ${block.body}` : undefined}
          onLayout={measurer?.measureText()}
          style={[textStyle, isMeasured && styles.measuredText]}>
          {lines.map(line => (
            <TextLine
              key={line.prefixStart}
              line={line}
              markup={markup}
              color={isMemo ? 'textMuted' : 'text'}
              maxRowCount={
                isMemo && markup.length === 0
                  ? COLLAPSED_TRANSCRIPT_ROW_COUNT
                  : undefined
              }
              measurer={measurer}
              onToggle={toggleItem}
            />
          ))}
        </View>
      )}
      {!isTyping && footer}
      {!isMarkingUp && (
        <View style={[styles.actions, isMemo && styles.memoActions]}>
          <ActionsButton block={block} host={host} color="textMuted" />
        </View>
      )}
      {!isTyping && <StrokeLayer markup={markup} surface={surface} />}
      {drawHandlers && (
        <DrawingArea blockId={block.id} handlers={drawHandlers} />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    gap: spacing.sm,
    padding: spacing.md - 1,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  typingCard: {borderColor: colors.accent},
  inputs: {marginVertical: -INPUT_PADDING},
  pressed: {backgroundColor: colors.surfaceRaised},
  text: {pointerEvents: 'box-none'},
  // A measured word includes the space after it, which must not make it wrap sooner.
  measuredText: {marginRight: -spacing.xs},
  besideActions: {paddingRight: MIN_TOUCH_SIZE - spacing.lg},
  actions: {position: 'absolute', top: 1, right: 0},
  memoActions: {top: spacing.md - 1},
}));
