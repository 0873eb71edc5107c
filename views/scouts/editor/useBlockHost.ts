import {useEffect, useState} from 'react';
import {createObservable} from '../../../domain/events/Observable';
import {useAppDispatch} from '../../../store/hooks';
import {discardIfBlank, setBlockBody} from '../../../store/scouts/blockThunks';
import type {BlockHost} from '../blocks/BlockHost';
import {useMemos} from '../memo/useMemos';

export function useBlockHost() {
  const dispatch = useAppDispatch();
  const memos = useMemos();
  const [typingBlockId, setTypingBlockId] = useState<string>();
  const [actionsBlockId, setActionsBlockId] = useState<string>();

  const [host] = useState((): BlockHost => {
    const cursor = createObservable({index: 0, isRequested: false});
    return {
      ...memos,
      cursor,
      heldBlockId: createObservable<string | null>(null),
      applyEdit(blockId, {body, cursorIndex}) {
        dispatch(setBlockBody(blockId, body));
        cursor.setValue({index: cursorIndex, isRequested: true});
      },
      startTyping(blockId) {
        cursor.setValue({index: Infinity, isRequested: true});
        setTypingBlockId(blockId);
      },
      stopTyping: () => setTypingBlockId(undefined),
      openActions(blockId) {
        setTypingBlockId(undefined);
        setActionsBlockId(blockId);
      },
    };
  });

  useEffect(() => {
    if (typingBlockId) {
      return () => dispatch(discardIfBlank(typingBlockId));
    }
  }, [dispatch, typingBlockId]);

  return {
    host,
    typingBlockId,
    actionsBlockId,
    closeActions: () => setActionsBlockId(undefined),
  };
}
