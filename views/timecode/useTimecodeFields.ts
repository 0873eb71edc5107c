import {readNumberField} from '../../components/forms/readNumberField';
import {FRAME_RATES, type FrameRate} from '../../domain/timecode/frameRates';
import {findTimecodeProblem} from '../../domain/timecode/timecode';
import type {GeneratorSettings} from '../../domain/timecode/TimecodeSession';
import {parseTimecode, parseUserBits} from '../../domain/timecode/timecodeText';
import {intl} from '../../helpers/intl';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {messages} from './messages';

const LEVEL_RULE = {min: -60, max: 0};
const OFFSET_RULE = {min: -500, max: 500};

function readStartField(text: string, frameRate: FrameRate) {
  const timecode = parseTimecode(text);
  const problem = timecode
    ? findTimecodeProblem(timecode, frameRate)
    : 'malformed';
  return problem
    ? {
        value: null,
        error: intl.formatMessage(messages[problem], {
          lastFrame: frameRate.labelCount - 1,
        }),
      }
    : {value: timecode};
}

/** Returns the stored text of each field, with its value or error. */
export function useTimecodeFields() {
  const [inputs, changeInputs] = useCalculatorState('timecode');
  const frameRate = FRAME_RATES[inputs.frameRateName];
  const startField = readStartField(inputs.startText, frameRate);
  const start = inputs.startsAtTimeOfDay ? 'timeOfDay' : startField.value;
  const userBits = parseUserBits(inputs.userBitsText);
  const generatorSettings: GeneratorSettings | null =
    start && userBits !== null ? {frameRate, start, userBits} : null;
  const level = readNumberField(inputs.levelText, LEVEL_RULE);
  return {
    inputs,
    changeInputs,
    generatorSettings,
    canGenerate: generatorSettings !== null && level.value !== null,
    startError: startField.error,
    userBitsError:
      userBits === null
        ? intl.formatMessage(messages.userBitsMalformed)
        : undefined,
    level,
    offset: readNumberField(inputs.offsetText, OFFSET_RULE),
  };
}
