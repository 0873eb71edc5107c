import sumBy from 'lodash-es/sumBy';
import {inspector} from '../../dev/inspect/inspectors/ltc';
import {readCorpusFile, readCorpusJson} from './corpus';

interface Recording {
  file: string;
  frameRate: string | null;
  frames: string[];
  /** Set when part of the recording is silent. */
  intactCount?: number;
}

const recordings = readCorpusJson<Recording[]>('ltc/expected.json').map(
  expected => ({
    file: expected.file,
    expected,
    actual: inspector.read({
      name: expected.file,
      bytes: readCorpusFile(`ltc/${expected.file}`),
    }),
  }),
);

describe.each(recordings)('$file', ({expected, actual}) => {
  test('has no wrong, repeated or reordered frame', () => {
    expect(actual.frames).toEqual(
      expected.frames.filter(label => actual.frames.includes(label)),
    );
  });

  test('has every intact frame', () => {
    expect(actual.frames).toHaveLength(
      expected.intactCount ?? expected.frames.length,
    );
  });

  test('has the true frame rate', () => {
    expect(actual.frameRate).toBe(expected.frameRate);
  });
});

test('reads at least 95% of all frames', () => {
  const frameCount = sumBy(recordings, ({expected}) => expected.frames.length);

  expect(
    sumBy(recordings, ({actual}) => actual.frames.length) / frameCount,
  ).toBeGreaterThanOrEqual(0.95);
});
