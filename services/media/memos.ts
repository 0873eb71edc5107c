/** Both platforms' speech recognizers read this rate. */
export const MEMO_SAMPLE_RATE = 16_000;

/** A mono, 16-bit WAV file in the temporary directory. */
export interface RecordedAudio {
  path: string;
  durationMs: number;
}

export interface RecordingListener {
  /** level is in 0..1. Called about ten times a second. */
  onLevel(level: number, durationMs: number): void;
  /** A call, another app, a device change or a write error ended the input. stop still returns what was recorded. */
  onInterrupted(error?: Error): void;
}

export interface MemoRecording {
  /** Call it exactly once. */
  stop(): Promise<RecordedAudio>;
}

export interface MemoRecorder {
  startRecording(listener: RecordingListener): Promise<MemoRecording>;
}

export interface PlaybackOptions {
  startMs: number;
  onEnded(): void;
  onInterrupted(): void;
}

export interface MemoPlayback {
  getPositionMs(): number;
  /** Call it exactly once, also after onEnded or onInterrupted. */
  stop(): Promise<void>;
}

export interface MemoPlayer {
  startPlayback(path: string, options: PlaybackOptions): Promise<MemoPlayback>;
}

export interface Transcriber {
  /** Recognizes speech on the device. Rejects with a TranscriptionError. */
  transcribeFile(path: string): Promise<string>;
}
