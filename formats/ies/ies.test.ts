import fc from 'fast-check';
import {SAMPLE_IES_TEXT} from '../../dev/samples/sampleIes';
import {analyzeIes} from './analyzeIes';
import {isIesFile} from './isIesFile';
import {IesError, readIes} from './readIes';

const analyzeText = (text: string) => analyzeIes(readIes(Buffer.from(text)));

function createIesText(
  typeCode: number,
  verticalAngles: number[],
  rowsByAngle: [number, number[]][],
): string {
  return [
    'TILT=NONE',
    `1 -1 1 ${verticalAngles.length} ${rowsByAngle.length} ${typeCode} 1 3 4 0 1 1 100`,
    verticalAngles.join(' '),
    rowsByAngle.map(([angle]) => angle).join(' '),
    ...rowsByAngle.map(([, row]) => row.join(' ')),
  ].join('\n');
}

test('reads the name, peak, angles and size of a round beam', () => {
  expect(analyzeText(SAMPLE_IES_TEXT)).toMatchObject({
    name: 'Fresnel 650 Mid focus',
    output: {
      candela: 20000,
      beamAngleDeg: 30,
      fieldAngleDeg: 50,
      crossBeamAngleDeg: 30,
      sizeMeters: 0.15,
    },
  });
});

test.each<[string, (text: string) => string]>([
  ['CRLF line endings', text => text.replace(/\n/g, '\r\n')],
  ['CR line endings', text => text.replace(/\n/g, '\r')],
  ['empty lines', text => text.replace(/\n/g, '\n\n')],
  ['a byte order mark', text => `\uFEFF${text}`],
  ['a DOS end-of-file character', text => `${text.trim()}\x1A`],
  ['lower case', text => text.toLowerCase()],
  ['commas between values', text => text.replace(/(\d) (?=[\d-])/g, '$1,')],
  [
    'included tilt data',
    text => text.replace('NONE', 'INCLUDE\n1 2\n0 90\n1 0.8'),
  ],
])('reads a file with %s as the clean file', (_name, changeText) => {
  const text = changeText(SAMPLE_IES_TEXT);

  expect(isIesFile(Buffer.from(text))).toBe(true);
  expect(analyzeText(text).output).toEqual(analyzeText(SAMPLE_IES_TEXT).output);
});

test('measures both axes of a beam with quadrant symmetry', () => {
  const text = createIesText(
    1,
    [0, 10, 20],
    [
      [0, [100, 0, 0]],
      [90, [100, 100, 0]],
    ],
  );

  expect(analyzeText(text).output).toMatchObject({
    beamAngleDeg: 10,
    crossBeamAngleDeg: 30,
  });
});

test('measures an uplight about the zenith', () => {
  const text = createIesText(1, [90, 160, 180], [[0, [0, 0, 100]]]);

  expect(analyzeText(text).output).toMatchObject({
    beamAngleDeg: 20,
    isPeakOffAxis: false,
  });
});

test('mirrors the horizontal half of a type B file', () => {
  const text = createIesText(
    2,
    [-10, 0, 10],
    [
      [0, [0, 100, 0]],
      [40, [0, 0, 0]],
    ],
  );

  expect(analyzeText(text).output).toMatchObject({
    beamAngleDeg: 40,
    crossBeamAngleDeg: 10,
  });
});

test('takes the diagonal of a rectangular opening given in feet', () => {
  expect(
    analyzeText(createIesText(1, [0, 90], [[0, [100, 0]]])).output.sizeMeters,
  ).toBeCloseTo(5 * 0.3048);
});

test('leaves an angle unknown when the light never falls to its threshold', () => {
  expect(
    analyzeText(createIesText(1, [0, 90], [[0, [100, 20]]])).output
      .fieldAngleDeg,
  ).toBeUndefined();
});

test.each([
  ['noTilt', 'TILT=NONE', ''],
  ['truncated', ' 40 0', ''],
  ['notNumber', '7800', '78OO'],
  ['decimalComma', '7800', '7800,5'],
  ['badLayout', '9 1 1 2', '9 1 7 2'],
  ['badLayout', '15 20 25', '15 25 20'],
  ['noLight', '2.0', '0'],
])('reports %s when %p becomes %p', (problem, original, replacement) => {
  expect(() =>
    analyzeText(SAMPLE_IES_TEXT.replace(original, replacement)),
  ).toThrow(expect.objectContaining({problem}));
});

test('gives finite figures or an IesError for any damaged file', () => {
  const replacements = fc.constantFrom(
    '',
    ' ',
    '-',
    '0',
    '9',
    ',',
    '1e308',
    '\n',
  );
  fc.assert(
    fc.property(
      fc.nat(SAMPLE_IES_TEXT.length),
      fc.nat(4),
      replacements,
      (offset, length, replacement) => {
        try {
          const {output} = analyzeText(
            SAMPLE_IES_TEXT.slice(0, offset) +
              replacement +
              SAMPLE_IES_TEXT.slice(offset + length),
          );
          return Object.values(output).every(
            value => typeof value !== 'number' || Number.isFinite(value),
          );
        } catch (error) {
          return error instanceof IesError;
        }
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
