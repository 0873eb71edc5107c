import {createElement} from 'react';
import {files} from './blobUtil';

// Replaces react-native-vision-camera. Captures arrive as bare paths.

const PHOTO_PATH = '/container/tmp/capture.jpg';
const VIDEO_PATH = '/container/tmp/capture.mp4';

export const cameraHardware = {
  device: {hasTorch: true} as {hasTorch: boolean} | undefined,
  recorders: [] as Recorder[],
};

class Recorder {
  isRecording = false;
  private onFinished?: (filePath: string) => void;

  constructor(readonly settings: {maxFileSize?: number}) {
    cameraHardware.recorders.push(this);
  }

  async startRecording(onFinished: (filePath: string) => void) {
    this.isRecording = true;
    this.onFinished = onFinished;
  }

  async stopRecording() {
    if (!this.isRecording) {
      throw new Error('Not currently recording!');
    }
    this.isRecording = false;
    files.set(VIDEO_PATH, Buffer.from('video'));
    this.onFinished?.(VIDEO_PATH);
  }
}

export const useCameraDevice = () => cameraHardware.device;

/** The file's content is the name of its format. */
export const usePhotoOutput = ({containerFormat = 'heic'}) => ({
  async capturePhotoToFile() {
    files.set(PHOTO_PATH, Buffer.from(containerFormat));
    return {filePath: PHOTO_PATH};
  },
});

export const useVideoOutput = () => ({
  createRecorder: async (settings: Recorder['settings']) =>
    new Recorder(settings),
});

export const Camera = (props: object) =>
  createElement('Camera', {...props, testID: 'camera'});
