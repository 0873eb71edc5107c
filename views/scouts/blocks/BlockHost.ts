import type {
  Observable,
  WritableObservable,
} from '../../../domain/events/Observable';
import type {PlaybackController} from '../../../domain/scout/playback';
import type {ScoutBlock} from '../../../domain/scout/records';
import type {EditorState} from '../../../domain/scout/text/editing';
import type {Drawing} from '../markup/useDrawing';

interface Cursor {
  /** An index into the body of the note that is being edited. */
  index: number;
  /** True until the native cursor has been moved to index. */
  isRequested: boolean;
}

/** What the editor gives its blocks. The object never changes, so that typing renders one block. */
export interface BlockHost {
  startTyping(blockId: string): void;
  stopTyping(): void;
  openActions(blockId: string): void;
  startTranscription(memo: ScoutBlock): Promise<void>;
  /** Saves the body of a note and moves the cursor. */
  applyEdit(blockId: string, state: EditorState): void;
  cursor: WritableObservable<Cursor>;
  /** The block under a long press, until the finger moves or lifts. */
  heldBlockId: WritableObservable<string | null>;
  transcribingIds: Observable<readonly string[]>;
  playback: PlaybackController;
}

export interface BlockProps<Block extends ScoutBlock = ScoutBlock> {
  block: Block;
  host: BlockHost;
  isTyping: boolean;
  isMarkingUp: boolean;
  drawing: Drawing | undefined;
}
