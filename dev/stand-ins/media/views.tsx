import {useEffect, useImperativeHandle, useState} from 'react';
import {createTemporaryPath} from '../../../domain/files/paths';
import type {FileStore} from '../../../services/FileStore';
import type {
  CameraViewProps,
  VideoRecording,
  VideoViewProps,
} from '../../../services/media/Camera';
import {useServices} from '../../../services/useServices';
import {createContext} from './canvas';
import {drawLocation} from './drawLocation';
import {writeCanvas} from './images';

const FRAME_INTERVAL_MS = 50;
const ZOOM_PIXELS_PER_MS = 0.01;
const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

/** Records a slow zoom into picture. */
function recordPicture(
  fileStore: FileStore,
  picture: HTMLCanvasElement,
): VideoRecording {
  const {width, height} = picture;
  const context = createContext({width, height});
  const recorder = new MediaRecorder(context.canvas.captureStream());
  const startTimeMs = performance.now();
  const timer = setInterval(() => {
    const marginX = (performance.now() - startTimeMs) * ZOOM_PIXELS_PER_MS;
    const marginY = (marginX * height) / width;
    context.drawImage(
      picture,
      -marginX,
      -marginY,
      width + 2 * marginX,
      height + 2 * marginY,
    );
  }, FRAME_INTERVAL_MS);
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({data}) => resolve(data);
  });
  recorder.start();
  context.drawImage(picture, 0, 0);

  return {
    video: recorded.then(async blob => {
      const path = createTemporaryPath('webm');
      await fileStore.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
      return {kind: 'video', path, durationMs: performance.now() - startTimeMs};
    }),
    async stop() {
      clearInterval(timer);
      recorder.stop();
    },
  };
}

export function SimulatedCameraView({
  ref,
  isActive,
  onReadyChange,
}: CameraViewProps) {
  const {fileStore} = useServices();
  const [picture] = useState(() => drawLocation('stairwell'));
  const [pictureUrl] = useState(() => picture.toDataURL('image/jpeg'));
  useEffect(() => onReadyChange(isActive), [isActive, onReadyChange]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({
      kind: 'photo',
      path: await writeCanvas(fileStore, picture),
    }),
    startVideo: async () => recordPicture(fileStore, picture),
  }));
  return <img alt="" src={pictureUrl} style={FILL_STYLE} />;
}

export function BrowserVideoView({path, onError}: VideoViewProps) {
  return (
    <video
      controls
      autoPlay
      src={useServices().fileStore.getUri(path)}
      onError={event => onError(new Error(event.currentTarget.error?.message))}
      style={FILL_STYLE}
    />
  );
}
