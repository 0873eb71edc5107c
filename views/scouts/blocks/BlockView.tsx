import {memo} from 'react';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {MemoCard} from '../memo/MemoCard';
import type {BlockProps} from './BlockHost';
import {FileCard} from './FileCard';
import {MediaCard} from './MediaCard';
import {PlotCard} from './PlotCard';
import {TextCard} from './TextCard';

/** Subscribes to one block, so that an edit to another does not render it. */
export const BlockView = memo(function BlockViewContent({
  blockId,
  ...props
}: Omit<BlockProps, 'block'> & {blockId: string}) {
  const block = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', blockId),
  );
  switch (block?.kind) {
    case 'text':
      return <TextCard {...props} block={block} />;
    case 'photo':
    case 'video':
      return <MediaCard {...props} block={block} />;
    case 'memo':
      return <MemoCard {...props} block={block} />;
    case 'file':
      return <FileCard {...props} block={block} />;
    case 'plot':
      return <PlotCard {...props} block={block} />;
    case undefined:
      return null;
  }
});
