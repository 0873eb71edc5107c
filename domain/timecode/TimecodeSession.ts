import type {
  AudioStream,
  AudioStreams,
  OutputStream,
  StreamStop,
} from '../../services/audio/AudioStreams';
import type {Clock} from '../../services/device';
import {createObservable} from '../events/Observable';
import type {FrameRate} from './frameRates';
import {renderLtc} from './ltc/renderLtc';
import {IDLE_SNAPSHOT, type SessionNotice} from './SessionSnapshot';
import {StreamStartEstimator} from './StreamStartEstimator';
import {getFrameIndex, getTimeOfDayPosition, type Timecode} from './timecode';
import {getClockPosition, type TimecodeClock} from './TimecodeClock';
import {TimecodeReceiver} from './TimecodeReceiver';

/** Above the granularity of the sample clock, which advances one hardware buffer at a time. */
const MIN_STALL_MS = 40;
/** Far above the difference between any two crystals. */
const MAX_DRIFT_RATIO = 0.001;

export interface GeneratorSettings {
  frameRate: FrameRate;
  userBits: number;
  start: Timecode | 'timeOfDay';
}

/** Generates, receives and jams timecode. Nothing is sent before startGenerator or startOutput. */
export class TimecodeSession {
  /** Updated by every command, and by publishSnapshot. */
  readonly snapshot = createObservable(IDLE_SNAPSHOT);

  private input: AudioStream | null = null;
  private output: OutputStream | null = null;
  private receiver: TimecodeReceiver | null = null;
  private localClock: TimecodeClock | null = null;
  private notice: SessionNotice | null = null;
  private isJamArmed = false;
  private outputLevelDbfs = IDLE_SNAPSHOT.outputLevelDbfs;
  private offsetMs = 0;
  /** How far the output's sample clock has fallen behind the system clock. */
  private driftMs = 0;

  constructor(
    private readonly audioStreams: AudioStreams,
    private readonly systemClock: Clock,
  ) {}

  setLevelDbfs(levelDbfs: number): void {
    this.outputLevelDbfs = levelDbfs;
    this.output?.setGain(10 ** (levelDbfs / 20));
  }

  /** A positive offset advances the displayed and sent timecode, to cancel audio latency. */
  setOffsetMs(offsetMs: number): void {
    this.offsetMs = offsetMs;
  }

  startInput(): void {
    this.input?.close();
    this.receiver = null;
    this.input = this.audioStreams.openInput({
      onSamples: (channels, sampleRate) =>
        this.receiveSamples(channels, sampleRate),
      onStop: stop => {
        this.input = null;
        this.reportStop(stop);
      },
    });
    this.publishSnapshot();
  }

  /** Sets the local clock from the next steady input. Until then, an earlier jam keeps running. */
  armJam(): void {
    this.isJamArmed = true;
    this.dismissNotice();
  }

  disarmJam(): void {
    this.isJamArmed = false;
    this.publishSnapshot();
  }

  startGenerator({frameRate, userBits, start}: GeneratorSettings): void {
    this.localClock = null;
    this.openOutput((startTimeMs, delayMs) => {
      const framePosition =
        start === 'timeOfDay'
          ? getTimeOfDayPosition(
              new Date(this.systemClock.getTimeMs() + delayMs),
              frameRate,
            )
          : getFrameIndex(start, frameRate);
      this.localClock = {
        frameRate,
        userBits,
        framePosition,
        timeMs: startTimeMs,
      };
    });
  }

  /** Sends the jammed clock. */
  startOutput(): void {
    if (this.localClock) {
      this.openOutput();
    }
  }

  stopOutput(): void {
    this.output?.close();
    this.output = null;
    this.publishSnapshot();
  }

  /** Ends the generator or the jam. The input stays open. */
  stopClock(): void {
    this.localClock = null;
    this.isJamArmed = false;
    this.stopOutput();
  }

  /** Releases the audio. A jam ends too, because the system clock pauses while a phone sleeps. */
  suspend(): void {
    if (this.output || (this.input && this.localClock)) {
      this.notice = {reason: 'suspended'};
    }
    this.input?.close();
    this.input = null;
    this.receiver = null;
    this.stopClock();
  }

  dismissNotice(): void {
    this.notice = null;
    this.publishSnapshot();
  }

  publishSnapshot(): void {
    const timeMs = this.getTimeMs();
    this.snapshot.setValue({
      timeMs: timeMs + this.offsetMs,
      localClock: this.localClock,
      reception: this.receiver?.getReception(timeMs) ?? null,
      levelDbfs: this.receiver?.getLevelDbfs(timeMs) ?? null,
      outputLevelDbfs: this.outputLevelDbfs,
      isInputOpen: this.input !== null,
      isOutputOpen: this.output !== null,
      isJamArmed: this.isJamArmed,
      notice: this.notice,
    });
  }

  /** Follows the sample clock while the output runs, so that the readout shows what is sent. */
  private getTimeMs(): number {
    return this.systemClock.getMonotonicTimeMs() - this.driftMs;
  }

  private receiveSamples(channels: Float32Array[], sampleRate: number): void {
    if (this.receiver?.sampleRate !== sampleRate) {
      this.receiver = new TimecodeReceiver(sampleRate);
    }
    const timeMs = this.getTimeMs();
    this.receiver.receiveSamples(channels, timeMs);
    const sourceClock =
      this.isJamArmed && this.receiver.getReception(timeMs)?.sourceClock;
    if (sourceClock) {
      this.localClock = sourceClock;
      this.isJamArmed = false;
    }
  }

  private openOutput(
    onStart?: (startTimeMs: number, delayMs: number) => void,
  ): void {
    const startEstimator = new StreamStartEstimator();
    const isJammed = this.localClock !== null;
    let startTimeMs = 0;
    let lastElapsedMs = 0;
    this.output?.close();
    this.output = this.audioStreams.openOutput({
      onStart: delayMs => {
        startTimeMs = this.getTimeMs() + delayMs;
        onStart?.(startTimeMs, delayMs);
      },
      renderSamples: (samples, firstSampleIndex, sampleRate) => {
        if (this.localClock) {
          const {frameRate, userBits} = this.localClock;
          const startFramePosition = getClockPosition(
            this.localClock,
            startTimeMs + this.offsetMs,
          );
          renderLtc(
            {frameRate, userBits, sampleRate, startFramePosition},
            firstSampleIndex,
            samples,
          );
        }
      },
      onProgress: elapsedMs => {
        startEstimator.addObservation(
          this.systemClock.getMonotonicTimeMs(),
          elapsedMs,
        );
        const lagMs =
          startEstimator.getStartTimeMs() - startTimeMs - this.driftMs;
        const hasStalled =
          lagMs > MIN_STALL_MS + (elapsedMs - lastElapsedMs) * MAX_DRIFT_RATIO;
        lastElapsedMs = elapsedMs;
        // A route change pauses the sample clock. A jam must skip that time to stay with its source.
        if (isJammed && hasStalled) {
          startTimeMs += lagMs;
        } else {
          this.driftMs += lagMs;
        }
      },
      onStop: stop => {
        this.output = null;
        this.reportStop(stop);
      },
    });
    this.setLevelDbfs(this.outputLevelDbfs);
    this.dismissNotice();
  }

  private reportStop(stop: StreamStop): void {
    this.notice = stop;
    this.publishSnapshot();
  }
}
