import {
  MIME_TYPES,
  type ExportFormat,
} from '../../../components/export/ExportFormat';
import {useExport} from '../../../components/export/useExport';
import {useFileDelivery} from '../../../components/export/useFileDelivery';
import {getMimeType} from '../../../domain/files/fileKinds';
import {getExtension} from '../../../domain/files/paths';
import type {MediaBlock, ScoutBlock} from '../../../domain/scout/records';
import {writeMarkedPhotoPdf} from '../../../formats/scout-pdf/writeMarkedPhotoPdf';
import {useServices} from '../../../services/useServices';
import {describeBlock} from './describeBlock';

type FileBlock = Extract<ScoutBlock, {filePath: string}>;

/** shareBlock sends a marked photo as a PDF, and any other block as its original file. Render sheets. */
export function useBlockSharing() {
  const services = useServices();
  const {shareFile} = useFileDelivery();
  const {runExport, sheets} = useExport();

  function shareOriginal(block: FileBlock) {
    const name =
      block.kind === 'file'
        ? block.body
        : `${describeBlock(block)}.${getExtension(block.filePath)}`;
    return shareFile({path: block.filePath, name}, getMimeType(name));
  }

  function shareMarkedPhoto(photo: MediaBlock) {
    const label = describeBlock(photo);
    const format: ExportFormat = {
      label,
      fileName: `${label}.pdf`,
      mimeType: MIME_TYPES.pdf,
      write: async path =>
        services.fileStore.writeFile(
          path,
          await writeMarkedPhotoPdf(photo, services),
        ),
    };
    return runExport(format, file => shareFile(file, format.mimeType));
  }

  function shareBlock(block: FileBlock) {
    return block.kind === 'photo' && block.markup.length > 0
      ? shareMarkedPhoto(block)
      : shareOriginal(block);
  }

  return {shareBlock, shareOriginal, sheets};
}
