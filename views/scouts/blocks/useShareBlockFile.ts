import {useFileDelivery} from '../../../components/export/useFileDelivery';
import {getMimeType} from '../../../domain/files/fileKinds';
import {getExtension} from '../../../domain/files/paths';
import type {ScoutBlock} from '../../../domain/scout/records';
import {describeBlock} from './describeBlock';

/** The returned function shares a block's original file, without its markup. */
export function useShareBlockFile() {
  const delivery = useFileDelivery();
  return function shareBlockFile(
    block: Extract<ScoutBlock, {filePath: string}>,
  ) {
    const name =
      block.kind === 'file'
        ? block.body
        : `${describeBlock(block)}.${getExtension(block.filePath)}`;
    return delivery.shareFile({path: block.filePath, name}, getMimeType(name));
  };
}
