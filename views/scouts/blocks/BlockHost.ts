import type {
  Observable,
  WritableObservable,
} from '../../../domain/events/Observable';
import type {PlaybackController} from '../../../domain/scout/playback';
import type {ScoutBlock} from '../../../domain/scout/records';
import type {Drawing} from '../markup/useDrawing';

/** What the editor gives its blocks. The object never changes, so that typing renders one block. */
export interface BlockHost {
  startTyping(blockId: string): void;
  stopTyping(): void;
  openActions(blockId: string): void;
  startTranscription(memo: ScoutBlock): Promise<void>;
  cursorIndex: WritableObservable<number>;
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
