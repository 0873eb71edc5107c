import {createFakeAudioStreams} from '../../test/fakes/audio/FakeAudioStreams';
import {
  addNoise,
  createLtcSamples,
  decodeLtc,
  SAMPLE_RATE,
} from '../../test/timecode/signals';
import {FRAME_RATES} from './frameRates';
import {
  formatIncomingTimecode,
  formatLocalTimecode,
  getDifferenceFrames,
  getJamAgeSeconds,
} from './SessionSnapshot';
import {getClockPosition} from './TimecodeClock';
import {TimecodeSession} from './TimecodeSession';

const BUFFER_LENGTH = 480;
const BUFFER_DURATION_MS = 10;
const TWO_SECONDS = createLtcSamples({
  durationSeconds: 2,
  userBits: 0x27010900,
});
const ONE_HOUR = {hours: 1, minutes: 0, seconds: 0, frames: 0};

function createTestSession() {
  const audioStreams = createFakeAudioStreams();
  const time = {nowMs: 5000};
  const session = new TimecodeSession(audioStreams, {
    getTimeMs: () => new Date(2027, 0, 9, 14, 32, 7).getTime(),
    getMonotonicTimeMs: () => time.nowMs,
  });
  return {
    audioStreams,
    session,
    time,
    getSnapshot() {
      session.publishSnapshot();
      return session.snapshot.getValue();
    },
    /** getDelayMs makes the delivery of a buffer late. */
    deliverSamples(
      channels: Float32Array[],
      getDelayMs = (_bufferIndex: number) => 0,
    ) {
      for (
        let offset = 0;
        offset < channels[0].length;
        offset += BUFFER_LENGTH
      ) {
        const delayMs = getDelayMs(offset / BUFFER_LENGTH);
        time.nowMs += BUFFER_DURATION_MS + delayMs;
        audioStreams.input?.onSamples(
          channels.map(samples =>
            samples.subarray(offset, offset + BUFFER_LENGTH),
          ),
          SAMPLE_RATE,
        );
        time.nowMs -= delayMs;
      }
    },
  };
}

function createArmedSession() {
  const context = createTestSession();
  context.session.startInput();
  context.session.armJam();
  return context;
}

/** The source has just reached 10:00:02:00 at 25 fps. */
function createJammedSession() {
  const context = createArmedSession();
  context.deliverSamples([TWO_SECONDS]);
  return context;
}

describe('generator', () => {
  const settings = {frameRate: FRAME_RATES['25'], userBits: 0, start: ONE_HOUR};

  test.each([
    [ONE_HOUR, '01:00:00:00'],
    ['timeOfDay' as const, '14:32:07:00'],
  ])('starts from %j', (start, expectedLabel) => {
    const {session, audioStreams} = createTestSession();

    session.startGenerator({...settings, start});

    expect(decodeLtc(audioStreams.renderOutput(0.2)).labels[0]).toBe(
      expectedLabel,
    );
  });

  test('converts the level to a gain', () => {
    const {session, audioStreams} = createTestSession();
    session.setLevelDbfs(-20);

    session.startGenerator(settings);

    expect(audioStreams.gain).toBeCloseTo(0.1);
  });

  test('shows the sample clock when the system clock disagrees', () => {
    const {session, audioStreams, time, getSnapshot} = createTestSession();
    session.startGenerator(settings);

    time.nowMs += 3601000;
    audioStreams.output?.onProgress(3600020);

    expect(formatLocalTimecode(getSnapshot())).toBe('02:00:00:00');
  });
});

describe('receiver', () => {
  test('reports the level of audio that holds no timecode', () => {
    const {deliverSamples, getSnapshot} = createArmedSession();

    deliverSamples([new Float32Array(9600).fill(0.1)]);

    expect(getSnapshot()).toMatchObject({
      reception: null,
      levelDbfs: expect.closeTo(-20),
    });
  });

  test.each([0, 1])(
    'locks to channel %i and meters it when the other has louder audio',
    channelIndex => {
      const {deliverSamples, getSnapshot} = createArmedSession();
      const noise = addNoise(new Float32Array(TWO_SECONDS.length), 0.3);
      const channels = [noise, noise];
      channels[channelIndex] = TWO_SECONDS.map(sample => sample / 10);

      deliverSamples(channels);

      expect(getSnapshot()).toMatchObject({
        reception: {isLocked: true},
        levelDbfs: expect.closeTo(-20),
      });
    },
  );

  test('holds the last frame read after the signal is lost', () => {
    const {time, getSnapshot} = createJammedSession();

    time.nowMs += 1000;

    expect(getSnapshot().reception?.isLocked).toBe(false);
    expect(formatIncomingTimecode(getSnapshot())).toBe('10:00:01:23');
  });
});

describe('jam', () => {
  test('matches the source although frames are read late and buffers arrive unevenly', () => {
    const {deliverSamples, getSnapshot} = createArmedSession();

    deliverSamples([TWO_SECONDS], bufferIndex => 70 - (bufferIndex % 8) * 10);

    const {localClock, timeMs} = getSnapshot();
    expect(getClockPosition(localClock!, timeMs)).toBeCloseTo(36002 * 25, 1);
  });

  test('runs free after the source has gone', () => {
    const {time, getSnapshot} = createJammedSession();

    time.nowMs += 600020;

    expect(formatLocalTimecode(getSnapshot())).toBe('10:10:02:00');
    expect(getJamAgeSeconds(getSnapshot())).toBe(600);
  });

  test('reports the difference from a source that has jumped', () => {
    const {deliverSamples, getSnapshot} = createJammedSession();

    deliverSamples([
      createLtcSamples({start: '10:00:02:03', durationSeconds: 1}),
    ]);

    expect(getDifferenceFrames(getSnapshot())).toBeCloseTo(-3, 1);
  });

  test('does not jam to reverse play', () => {
    const {deliverSamples, getSnapshot} = createArmedSession();

    deliverSamples([TWO_SECONDS.slice().reverse()]);

    expect(getSnapshot()).toMatchObject({
      localClock: null,
      reception: {isLocked: true},
    });
  });

  test('sends nothing until asked', () => {
    expect(createJammedSession().audioStreams.output).toBeNull();
  });

  test('sends the time and user bits of the source', () => {
    const {session, audioStreams} = createJammedSession();

    session.startOutput();

    const {labels, frames} = decodeLtc(audioStreams.renderOutput(0.2));
    expect([labels[0], frames[0].userBits]).toEqual([
      '10:00:02:00',
      0x27010900,
    ]);
  });

  test('advances the output by the latency offset', () => {
    const {session, audioStreams} = createJammedSession();
    session.setOffsetMs(80);

    session.startOutput();

    expect(decodeLtc(audioStreams.renderOutput(0.2)).labels[0]).toBe(
      '10:00:02:02',
    );
  });

  test('shows and sends the time of the source after the sample clock stalls', () => {
    const {session, audioStreams, time, getSnapshot} = createJammedSession();
    session.startOutput();

    time.nowMs += 1020;
    audioStreams.output?.onProgress(20);

    expect(formatLocalTimecode(getSnapshot())).toBe('10:00:03:00');
    expect(decodeLtc(audioStreams.renderOutput(0.2)).labels[0]).toBe(
      '10:00:03:00',
    );
  });

  test('keeps its clock when the output cable is pulled', () => {
    const {session, audioStreams, getSnapshot} = createJammedSession();
    session.startOutput();

    audioStreams.stopStream('output', {reason: 'disconnected'});

    expect(getSnapshot()).toMatchObject({
      isOutputOpen: false,
      localClock: {userBits: 0x27010900},
    });
  });
});
