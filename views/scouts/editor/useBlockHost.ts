import {useEffect, useState} from 'react';
import {createObservable} from '../../../domain/events/Observable';
import {useAppDispatch} from '../../../store/hooks';
import {discardIfBlank} from '../../../store/scouts/blockThunks';
import type {BlockHost} from '../blocks/BlockHost';
import {useMemos} from '../memo/useMemos';

export function useBlockHost() {
  const dispatch = useAppDispatch();
  const memos = useMemos();
  const [typingBlockId, setTypingBlockId] = useState<string>();
  const [actionsBlockId, setActionsBlockId] = useState<string>();

  const [host] = useState((): BlockHost => {
    const cursorIndex = createObservable(0);
    return {
      ...memos,
      cursorIndex,
      startTyping(blockId) {
        // An input takes focus with its cursor at the end.
        cursorIndex.setValue(Infinity);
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
