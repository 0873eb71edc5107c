import type {Ref} from 'react';
import type {CapturedMedia} from './MediaPicker';

export interface VideoRecording {
  /** Settles when the recording ends, whether by stop or by itself. */
  video: Promise<CapturedMedia>;
  /** Does nothing after the recording has ended. */
  stop(): Promise<void>;
}

export interface CameraControls {
  takePhoto(): Promise<CapturedMedia>;
  startVideo(): Promise<VideoRecording>;
}

/** The view fills its parent, and needs the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraControls>;
  mode: CapturedMedia['kind'];
  /** Keep it true until a recording's video has settled, or Android discards the file. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Needs the microphone permission. */
  recordsAudio: boolean;
  onReadyChange(isReady: boolean): void;
  onError(error: Error): void;
}

/** The view fills its parent, and has the system's playback controls. */
export interface VideoViewProps {
  path: string;
  onError(error: Error): void;
}
