import findLast from 'lodash-es/findLast';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {
  deleteBeforeSegment,
  replaceSegmentText,
  splitSegments,
} from '../../../domain/scout/text/editing';
import type {Line} from '../../../domain/scout/text/lines';
import {useObservable} from '../../../helpers/useObservable';
import {useAppDispatch} from '../../../store/hooks';
import {setBlockBody} from '../../../store/scouts/blockThunks';
import type {BlockProps} from './BlockHost';
import {LineFrame} from './LineFrame';
import {messages} from './messages';
import {SegmentInput} from './SegmentInput';

interface NoteEditorProps extends Pick<BlockProps, 'block' | 'host'> {
  onToggle: (line: Line) => void;
}

/** Edits a note in its final appearance. Each styled line has its own input, so no prefix is visible. */
export function NoteEditor({block, host, onToggle}: NoteEditorProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const cursor = useObservable(host.cursor);
  const segments = splitSegments(block.body);
  const cursorSegment = findLast(
    segments,
    ({prefixStart}) => prefixStart <= cursor.index,
  );

  // This runs after the effect in which the input has taken the focus.
  useEffect(() => {
    if (cursor.isRequested) {
      host.cursor.setValue({...cursor, isRequested: false});
    }
  }, [cursor, host]);

  function reportCursor(index: number) {
    if (!host.cursor.getValue().isRequested) {
      host.cursor.setValue({index, isRequested: false});
    }
  }

  function changeText(index: number, text: string) {
    const {body, cursorIndex} = replaceSegmentText(
      block.body,
      segments[index],
      text,
    );
    // Setting the selection during ordinary typing would end the keyboard's composition.
    const isRequested = splitSegments(body)[index]?.text !== text;
    dispatch(setBlockBody(block.id, body));
    host.cursor.setValue({index: cursorIndex, isRequested});
  }

  return segments.map((segment, index) => (
    <LineFrame key={index} line={segment} hasInput onToggle={onToggle}>
      <SegmentInput
        segment={segment}
        label={formatMessage(messages.noteField, {number: index + 1})}
        placeholder={
          block.body === ''
            ? formatMessage(messages.notePlaceholder)
            : undefined
        }
        hasCursor={segment === cursorSegment}
        requestedIndex={
          segment === cursorSegment && cursor.isRequested
            ? cursor.index
            : undefined
        }
        onCursorChange={reportCursor}
        onChangeText={text => changeText(index, text)}
        onBackspaceAtStart={() =>
          host.applyEdit(block.id, deleteBeforeSegment(block.body, segment))
        }
      />
    </LineFrame>
  ));
}
