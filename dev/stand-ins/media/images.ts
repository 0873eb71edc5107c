import {createTemporaryPath, getExtension} from '../../../domain/files/paths';
import {limitPixelSize} from '../../../domain/scout/fitSize';
import type {FileStore} from '../../../services/FileStore';
import type {ImageProcessor} from '../../../services/media/ImageProcessor';
import type {
  CapturedMedia,
  MediaPicker,
} from '../../../services/media/MediaPicker';
import {chooseBrowserFiles} from '../core/browserFiles';
import {createContext, encodeJpeg} from './canvas';
import {drawLocation} from './drawLocation';

export async function writeCanvas(
  fileStore: FileStore,
  canvas: HTMLCanvasElement,
  quality?: number,
): Promise<string> {
  const path = createTemporaryPath('jpg');
  await fileStore.writeFile(path, encodeJpeg(canvas, quality));
  return path;
}

function loadVideo(src: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), {
      src,
      preload: 'auto',
    });
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(video.error?.message));
  });
}

export function createCanvasImageProcessor(
  fileStore: FileStore,
): ImageProcessor {
  return {
    async resizeImage(sourcePath, {maxSidePx, quality}) {
      const bytes = await fileStore.readFile(sourcePath);
      const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
      const size = limitPixelSize(bitmap, maxSidePx);
      const context = createContext(size);
      // A phone makes transparency white.
      context.fillStyle = 'white';
      context.fillRect(0, 0, size.width, size.height);
      context.drawImage(bitmap, 0, 0, size.width, size.height);
      return {
        ...size,
        path: await writeCanvas(fileStore, context.canvas, quality),
      };
    },

    async extractVideoFrame(videoPath) {
      const video = await loadVideo(fileStore.getUri(videoPath));
      const context = createContext({
        width: video.videoWidth,
        height: video.videoHeight,
      });
      context.drawImage(video, 0, 0);
      return writeCanvas(fileStore, context.canvas);
    },
  };
}

export function createBrowserMediaPicker(fileStore: FileStore): MediaPicker {
  async function storeFile(file: File): Promise<CapturedMedia> {
    const path = createTemporaryPath(getExtension(file.name));
    await fileStore.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    if (!file.type.startsWith('video/')) {
      return {kind: 'photo', path};
    }
    const {duration} = await loadVideo(fileStore.getUri(path));
    return {kind: 'video', path, durationMs: duration * 1000};
  }

  return {
    async pickMedia() {
      const files = await chooseBrowserFiles({
        multiple: true,
        accept: 'image/*,video/*',
      });
      return Promise.all(files.map(storeFile));
    },

    async pickPhoto(source) {
      if (source === 'camera') {
        return writeCanvas(fileStore, drawLocation('kitchen'));
      }
      const [file] = await chooseBrowserFiles({
        multiple: false,
        accept: 'image/*',
      });
      return file ? (await storeFile(file)).path : null;
    },
  };
}
