import fc from 'fast-check';
import {FRAME_RATES} from './frameRates';
import {
  findTimecodeProblem,
  getFrameIndex,
  getFramesPerDay,
  getTimecode,
  getTimeOfDayPosition,
} from './timecode';
import {
  formatTimecode,
  formatUserBits,
  parseTimecode,
  parseUserBits,
} from './timecodeText';

const DROP_FRAME = FRAME_RATES['29.97DF'];

test.each([
  ['00:00:59;29', '00:01:00;02'],
  ['00:01:59;29', '00:02:00;02'],
  ['00:09:59;29', '00:10:00;00'],
  ['23:59:59;29', '00:00:00;00'],
])('follows %s with %s in drop frame', (label, expectedLabel) => {
  const nextIndex = getFrameIndex(parseTimecode(label)!, DROP_FRAME) + 1;

  expect(formatTimecode(getTimecode(nextIndex, DROP_FRAME), DROP_FRAME)).toBe(
    expectedLabel,
  );
});

test('counts 2,589,408 drop frames in a day', () => {
  expect(getFramesPerDay(DROP_FRAME)).toBe(2589408);
});

test('gives every frame of ten drop-frame minutes a valid label of its own', () => {
  const badIndexes = Array.from({length: 17984}, (_, index) => index).filter(
    index => {
      const timecode = getTimecode(index, DROP_FRAME);
      return (
        findTimecodeProblem(timecode, DROP_FRAME) ||
        getFrameIndex(timecode, DROP_FRAME) !== index
      );
    },
  );

  expect(badIndexes).toEqual([]);
});

test('converts between index and label at every rate', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(FRAME_RATES)),
      fc.nat(2073599),
      (frameRate, index) => {
        expect(getFrameIndex(getTimecode(index, frameRate), frameRate)).toBe(
          index,
        );
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['24:00:00:00', 'timeOutOfRange'],
  ['00:60:00:00', 'timeOutOfRange'],
  ['00:00:00:30', 'framesOutOfRange'],
  ['00:01:00:01', 'droppedLabel'],
  ['00:10:00:01', null],
])('finds the problem of drop-frame label %s', (label, expectedProblem) => {
  expect(findTimecodeProblem(parseTimecode(label)!, DROP_FRAME)).toBe(
    expectedProblem,
  );
});

test.each(Object.values(FRAME_RATES))(
  'starts time of day on the wall clock at $name',
  frameRate => {
    const position = getTimeOfDayPosition(
      new Date(2027, 0, 9, 14, 32, 7, 500),
      frameRate,
    );

    expect(getTimecode(position, frameRate)).toMatchObject({
      hours: 14,
      minutes: 32,
      seconds: 7,
    });
  },
);

test.each([
  '01:02:03:00',
  '1:2:3',
  '1.02.03.00',
  '1,2,3,0',
  ' 01:02:03;00 ',
  '1020300',
])('parses %p', text => {
  expect(parseTimecode(text)).toEqual({
    hours: 1,
    minutes: 2,
    seconds: 3,
    frames: 0,
  });
});

test.each(['', '1:2', '-1:00:00:00', '123456789', 'noon'])(
  'rejects the timecode %p',
  text => {
    expect(parseTimecode(text)).toBeNull();
  },
);

test.each([
  ['', 0],
  ['27 01 09 00', 0x27010900],
  ['ffffffff', 0xffffffff],
  ['123456789', null],
  ['xyz', null],
])('parses the user bits %p', (text, expectedUserBits) => {
  expect(parseUserBits(text)).toBe(expectedUserBits);
});

test('formats user bits in pairs', () => {
  expect(formatUserBits(0xa0109)).toBe('00 0A 01 09');
});
