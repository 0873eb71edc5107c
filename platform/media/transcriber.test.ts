import {writeWav} from '../../formats/wav/writeWav';
import {speechModule} from '../../test/fakes/libraries/speech';
import {fileStore} from '../files/fileStore';
import {createTranscriber} from './transcriber';

jest.mock(
  '@trimheight/speech',
  () => require('../../test/fakes/libraries/speech').speechModule,
);
jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);

const transcriber = createTranscriber(fileStore);
const MEMO_PATH = 'files/memo.wav';

beforeEach(() =>
  fileStore.writeFile(MEMO_PATH, writeWav(new Float32Array(160), 16_000)),
);

test('passes the absolute path and the layout of the samples', async () => {
  speechModule.transcribeFile.mockResolvedValueOnce(['One.']);

  await transcriber.transcribeFile(MEMO_PATH);

  expect(speechModule.transcribeFile).toHaveBeenLastCalledWith(
    '/container/Documents/files/memo.wav',
    44,
    16_000,
    expect.arrayContaining(['HMI']),
  );
});

test('joins utterances without a repeated final result', async () => {
  speechModule.transcribeFile.mockResolvedValueOnce([
    'One.',
    '',
    ' Two.',
    'Two.',
  ]);

  expect(await transcriber.transcribeFile(MEMO_PATH)).toBe('One. Two.');
});

test('reports silence as noSpeech', async () => {
  await expect(transcriber.transcribeFile(MEMO_PATH)).rejects.toMatchObject({
    failure: 'noSpeech',
  });
});

test.each([
  ['missingLanguage', 'missingLanguage'],
  ['EUNSPECIFIED', 'failed'],
])('reports the native code %s as %s', async (code, expected) => {
  speechModule.transcribeFile.mockRejectedValueOnce(
    Object.assign(new Error(), {code}),
  );

  await expect(transcriber.transcribeFile(MEMO_PATH)).rejects.toMatchObject({
    failure: expected,
  });
});

test('recognizes one file at a time', async () => {
  const events: string[] = [];
  async function recognizeSlowly() {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
    return ['text'];
  }
  speechModule.transcribeFile
    .mockImplementationOnce(recognizeSlowly)
    .mockImplementationOnce(recognizeSlowly);

  await Promise.all([
    transcriber.transcribeFile(MEMO_PATH),
    transcriber.transcribeFile(MEMO_PATH),
  ]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
