import {createStoredPath, getExtension} from '../../domain/files/paths';
import type {MediaBlock, ScoutBlock} from '../../domain/scout/records';
import type {TabReference} from '../../domain/scout/scouts';
import {
  TranscriptionError,
  type TranscriptionFailure,
} from '../../domain/scout/TranscriptionError';
import {
  resampleWaveform,
  STORED_WAVEFORM_LENGTH,
} from '../../domain/scout/waveform';
import type {FileStore, NamedFile} from '../../services/FileStore';
import type {CapturedMedia} from '../../services/media/MediaPicker';
import type {RecordedAudio} from '../../services/media/memos';
import {selectRecord, selectTable} from '../records/selectors';
import {updateRecord} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {addBlock, setBlockBody} from './blockThunks';

/** Sharp across a phone, and about 200 dpi across a page. */
const THUMBNAIL_OPTIONS = {maxSidePx: 1440, quality: 70};
const MISSING_STILL = {thumbnailFilePath: null, aspectRatio: 16 / 9};

async function storeFile(
  fileStore: FileStore,
  temporaryPath: string,
): Promise<string> {
  const path = createStoredPath(getExtension(temporaryPath));
  await fileStore.moveFile(temporaryPath, path);
  return path;
}

export function addMedia(
  tab: TabReference,
  {path, ...media}: CapturedMedia & Pick<MediaBlock, 'isFromLibrary'>,
): AppThunk<Promise<ScoutBlock>> {
  return async (dispatch, _getState, {fileStore, imageProcessor}) => {
    async function createThumbnail(imagePath: string) {
      const image = await imageProcessor.resizeImage(
        imagePath,
        THUMBNAIL_OPTIONS,
      );
      return {
        thumbnailFilePath: await storeFile(fileStore, image.path),
        aspectRatio: image.width / image.height,
      };
    }

    // A recording cannot be repeated, so it is kept even without a still. Its card shows a placeholder.
    const createStill = () =>
      imageProcessor
        .extractVideoFrame(path)
        .then(createThumbnail)
        .catch(() => MISSING_STILL);

    const content =
      media.kind === 'video'
        ? {...media, ...(await createStill())}
        : {...media, ...(await createThumbnail(path))};
    return dispatch(
      addBlock(tab, {...content, filePath: await storeFile(fileStore, path)}),
    );
  };
}

export function addFile(
  tab: TabReference,
  file: NamedFile,
): AppThunk<Promise<ScoutBlock>> {
  return async (dispatch, _getState, {fileStore}) =>
    dispatch(
      addBlock(tab, {
        kind: 'file',
        body: file.name,
        sizeBytes: await fileStore.getSize(file.path),
        filePath: await storeFile(fileStore, file.path),
      }),
    );
}

/** levels holds every meter reading of the recording. */
export function addMemo(
  tab: TabReference,
  audio: RecordedAudio,
  levels: readonly number[],
): AppThunk<Promise<ScoutBlock>> {
  return async (dispatch, _getState, {fileStore}) =>
    dispatch(
      addBlock(tab, {
        kind: 'memo',
        filePath: await storeFile(fileStore, audio.path),
        durationMs: audio.durationMs,
        waveform: resampleWaveform(levels, STORED_WAVEFORM_LENGTH),
        transcriptionFailure: null,
      }),
    );
}

/**
 * Replaces a memo's transcript, or records and returns why it could not. If the user types
 * in the meantime, the result goes after their text.
 */
export function transcribeMemo(
  blockId: string,
): AppThunk<Promise<TranscriptionFailure | null>> {
  return async (dispatch, getState, {permissions, transcriber}) => {
    const memo = selectRecord(getState(), 'scoutBlocks', blockId);
    if (memo?.kind !== 'memo') {
      return null;
    }
    let transcriptionFailure: TranscriptionFailure | null = null;
    try {
      if ((await permissions.request('speechRecognition')) === 'denied') {
        throw new TranscriptionError('permissionDenied');
      }
      const transcript = await transcriber.transcribeFile(memo.filePath);
      const typedBody = selectTable(getState(), 'scoutBlocks')[blockId]?.body;
      const wasEdited = typedBody && typedBody !== memo.body;
      dispatch(
        setBlockBody(
          blockId,
          wasEdited ? `${typedBody}\n${transcript}` : transcript,
        ),
      );
    } catch (error) {
      transcriptionFailure =
        error instanceof TranscriptionError ? error.failure : 'failed';
    }
    dispatch(updateRecord('scoutBlocks', blockId, {transcriptionFailure}));
    return transcriptionFailure;
  };
}
