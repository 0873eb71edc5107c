import NativeMemoSpeech from '@trimheight/speech';
import get from 'lodash-es/get';
import {
  TRANSCRIPTION_FAILURES,
  TranscriptionError,
} from '../../domain/scout/TranscriptionError';
import {rejectAfterTimeout} from '../../domain/tasks/rejectAfterTimeout';
import {readWavHeader} from '../../formats/wav/readWav';
import type {FileStore} from '../../services/FileStore';
import type {Transcriber} from '../../services/media/memos';
import {getAbsolutePath} from '../files/absolutePaths';

/** iOS pads a WAV header to 4 KB. */
const HEADER_RANGE = {offset: 0, length: 8192};
const BYTES_PER_SAMPLE = 2;
const BASE_TIMEOUT_MS = 60_000;
/** Trade words that a general recognizer mishears. */
const VOCABULARY =
  'Astera, camlock, Ceeform, condor, CTB, CTO, distro, DMX, Fresnel, gaffer, genny, HMI, Kino, Leko, M18, M40, polecat, Powerlock, practicals, SkyPanel, Socapex, Source Four, three phase, tie-in, truss'.split(
    ', ',
  );

/** iOS can repeat the last utterance in its final result. */
function joinUtterances(utterances: string[]): string {
  return utterances
    .map(utterance => utterance.trim())
    .filter(
      (utterance, index, all) =>
        utterance !== '' && utterance !== all[index - 1],
    )
    .join(' ');
}

export function createTranscriber(fileStore: FileStore): Transcriber {
  let previousCall: Promise<unknown> = Promise.resolve();

  async function recognizeUtterances(path: string): Promise<string[]> {
    try {
      const {dataOffset, sampleRate} = readWavHeader(
        await fileStore.readRange(path, HEADER_RANGE),
      );
      const durationMs =
        ((await fileStore.getSize(path)) / BYTES_PER_SAMPLE / sampleRate) *
        1000;
      return await rejectAfterTimeout(
        NativeMemoSpeech.transcribeFile(
          getAbsolutePath(path),
          dataOffset,
          sampleRate,
          VOCABULARY,
        ),
        BASE_TIMEOUT_MS + durationMs,
      );
    } catch (cause) {
      const failure = TRANSCRIPTION_FAILURES.find(
        code => code === get(cause, 'code'),
      );
      throw new TranscriptionError(failure ?? 'failed', {cause});
    }
  }

  return {
    async transcribeFile(path) {
      // The recognizer takes one file at a time.
      const call = Promise.allSettled([previousCall]).then(() =>
        recognizeUtterances(path),
      );
      previousCall = call;
      const transcript = joinUtterances(await call);
      if (transcript === '') {
        throw new TranscriptionError('noSpeech');
      }
      return transcript;
    },
  };
}
