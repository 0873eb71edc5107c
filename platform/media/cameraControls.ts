import {getFreeDiskStorage} from 'react-native-device-info';
import type {
  CameraPhotoOutput,
  CameraVideoOutput,
} from 'react-native-vision-camera';
import {createTemporaryPath} from '../../domain/files/paths';
import type {FileStore} from '../../services/FileStore';
import type {CameraControls} from '../../services/media/Camera';

/** A recording that fills the disk is lost, so it ends while this much is still free. */
const RESERVED_BYTES = 100 * 1024 * 1024;

export function createCameraControls(
  fileStore: FileStore,
  photoOutput: CameraPhotoOutput,
  videoOutput: CameraVideoOutput,
): CameraControls {
  async function storeCapture(absolutePath: string, extension: string) {
    const path = createTemporaryPath(extension);
    await fileStore.moveExternalFile(absolutePath, path);
    return path;
  }

  return {
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return {kind: 'photo', path: await storeCapture(filePath, 'jpg')};
    },

    async startVideo() {
      const freeBytes = await getFreeDiskStorage('important');
      if (freeBytes <= RESERVED_BYTES) {
        throw new Error(
          `No space left for a video: ${freeBytes} bytes are free`,
        );
      }
      const recorder = await videoOutput.createRecorder({
        maxFileSize: freeBytes - RESERVED_BYTES,
      });
      let started: Promise<void> | undefined;
      const finished = new Promise<string>((resolve, reject) => {
        started = recorder.startRecording(resolve, reject);
      });
      await started;
      // The recorder's own duration is 0 once it has finished.
      const startTimeMs = performance.now();
      return {
        video: finished.then(async filePath => ({
          kind: 'video',
          durationMs: performance.now() - startTimeMs,
          path: await storeCapture(filePath, 'mp4'),
        })),
        async stop() {
          if (recorder.isRecording) {
            await recorder.stopRecording();
          }
        },
      };
    },
  };
}
