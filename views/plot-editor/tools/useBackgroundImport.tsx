import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform} from 'react-native';
import type {PageImage} from '../../../components/pdf/PdfPageImage';
import {Sheet} from '../../../components/sheets/Sheet';
import {TaskSheet} from '../../../components/sheets/TaskSheet';
import {PermissionDeniedState} from '../../../components/states/PermissionGuard';
import {
  detectFileKind,
  SIGNATURE_LENGTH,
} from '../../../domain/files/fileKinds';
import {createStoredPath} from '../../../domain/files/paths';
import {
  setBackground,
  type BackgroundImage,
} from '../../../domain/plot/edits/background';
import {getErrorMessage} from '../../../domain/text/getErrorMessage';
import {usePickFiles} from '../../../helpers/usePickFiles';
import {useTask} from '../../../helpers/useTask';
import {useServices} from '../../../services/useServices';
import type {Editor} from '../Editor';
import {PdfPageSheet} from '../sheets/PdfPageSheet';
import {toolMessages} from './messages';

/** Keeps the small text of a ground plan readable. Android halves an image until it is at most 2048 pixels. */
const MAX_SIDE_PX = Platform.OS === 'android' ? 4096 : 3000;
const JPEG_QUALITY = 85;

/** Render sheets, which show the progress, a failure, a denied camera and the choice of PDF page. */
export function useBackgroundImport(editor: Editor) {
  const {formatMessage} = useIntl();
  const {fileStore, imageProcessor, mediaPicker, permissions} = useServices();
  const pickFiles = usePickFiles();
  const runner = useTask();
  const [pdfPath, setPdfPath] = useState<string | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickSource(
    source: 'camera' | 'library' | 'file',
  ): Promise<string | null> {
    if (source === 'file') {
      return (await pickFiles())[0]?.path ?? null;
    }
    if (
      source === 'camera' &&
      (await permissions.request('camera')) !== 'granted'
    ) {
      setIsCameraDenied(true);
      return null;
    }
    return mediaPicker.pickPhoto(source);
  }

  async function storePickedFile(
    sourcePath: string,
  ): Promise<BackgroundImage | null> {
    const head = await fileStore.readRange(sourcePath, {
      offset: 0,
      length: SIGNATURE_LENGTH,
    });
    if (detectFileKind(head) === 'pdf') {
      setPdfPath(sourcePath);
      return null;
    }
    const {path, width, height} = await imageProcessor.resizeImage(sourcePath, {
      maxSidePx: MAX_SIDE_PX,
      quality: JPEG_QUALITY,
    });
    const filePath = createStoredPath('jpg');
    await fileStore.moveFile(path, filePath);
    return {filePath, width, height};
  }

  async function storePage({
    jpeg,
    width,
    height,
  }: PageImage): Promise<BackgroundImage> {
    const filePath = createStoredPath('jpg');
    await fileStore.writeFile(filePath, jpeg);
    return {filePath, width, height};
  }

  async function applyImage(storeImage: () => Promise<BackgroundImage | null>) {
    const image = await runner.run(storeImage);
    if (image) {
      editor.edit(plot =>
        setBackground(plot, image, editor.camera.visibleArea),
      );
    }
  }

  const importBackground = (source: Parameters<typeof pickSource>[0]) =>
    applyImage(async () => {
      const sourcePath = await pickSource(source);
      return sourcePath === null ? null : storePickedFile(sourcePath);
    });

  const sheets = (
    <>
      <TaskSheet
        runner={runner}
        title={formatMessage(toolMessages.readingImage)}
        failureTitle={formatMessage(toolMessages.imageFailed)}
        describeError={error =>
          formatMessage(toolMessages.imageFailedMessage, {
            reason: getErrorMessage(error),
          })
        }
      />
      {pdfPath && (
        <PdfPageSheet
          path={pdfPath}
          maxSidePx={MAX_SIDE_PX}
          onPick={page => applyImage(() => storePage(page))}
          onClose={() => setPdfPath(null)}
        />
      )}
      {isCameraDenied && (
        <Sheet
          title={formatMessage(toolMessages.camera)}
          onClose={() => setIsCameraDenied(false)}>
          <PermissionDeniedState permission="camera" />
        </Sheet>
      )}
    </>
  );
  return {importBackground, sheets};
}
