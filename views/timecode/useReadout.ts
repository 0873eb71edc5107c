import {useIntl} from 'react-intl';
import type {FrameRateName} from '../../domain/timecode/frameRates';
import {
  formatIncomingTimecode,
  formatLocalTimecode,
  getJamAgeSeconds,
  type SessionSnapshot,
} from '../../domain/timecode/SessionSnapshot';
import {
  getTimecode,
  getTimeOfDayPosition,
} from '../../domain/timecode/timecode';
import type {GeneratorSettings} from '../../domain/timecode/TimecodeSession';
import {formatTimecode} from '../../domain/timecode/timecodeText';
import {useServices} from '../../services/useServices';
import {messages} from './messages';
import {useSessionValue} from './sessionContext';
import type {Status} from './StatusPill';
import {useTimecodeFields} from './useTimecodeFields';

export const MODES = ['generate', 'receive', 'jam'] as const;
export type Mode = (typeof MODES)[number];

export function getInputStatus({reception}: SessionSnapshot): Status {
  if (!reception) {
    return 'noSignal';
  }
  return reception.isLocked ? 'locked' : 'lost';
}

function getJamStatus({
  isJamArmed,
  isOutputOpen,
  localClock,
}: SessionSnapshot): Status {
  if (isJamArmed) {
    return 'waiting';
  }
  if (!localClock) {
    return 'notJammed';
  }
  return isOutputOpen ? 'jammedSending' : 'jammed';
}

const STATUS_SELECTORS: Record<Mode, (snapshot: SessionSnapshot) => Status> = {
  generate: ({isOutputOpen}) => (isOutputOpen ? 'sending' : 'ready'),
  receive: getInputStatus,
  jam: getJamStatus,
};

/** An idle time of day counts whole seconds, so that it does not look as if it were being sent. */
function formatStart(
  {start, frameRate}: GeneratorSettings,
  timeMs: number,
): string {
  const wholeSecond = new Date(timeMs - (timeMs % 1000));
  const timecode =
    start === 'timeOfDay'
      ? getTimecode(getTimeOfDayPosition(wholeSecond, frameRate), frameRate)
      : start;
  return formatTimecode(timecode, frameRate);
}

/** Returns what the large readout shows. selectText changes every frame, so only the digits subscribe to it. */
export function useReadout(mode: Mode) {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const {inputs, generatorSettings, canGenerate} = useTimecodeFields();
  const sessionStatus = useSessionValue(STATUS_SELECTORS[mode]);
  const status =
    sessionStatus === 'ready' && !canGenerate ? 'invalid' : sessionStatus;
  const incomingRateName = useSessionValue(
    ({reception}) => reception?.frameRate.name,
  );
  const localRateName = useSessionValue(
    ({localClock}) => localClock?.frameRate.name,
  );
  const jamAgeMinutes = useSessionValue(snapshot =>
    Math.floor((getJamAgeSeconds(snapshot) ?? 0) / 60),
  );
  const formatRate = (name: FrameRateName) =>
    formatMessage(messages[`rate.${name}`]);

  function selectText(snapshot: SessionSnapshot): string | null {
    if (mode === 'receive') {
      return formatIncomingTimecode(snapshot);
    }
    if (mode === 'jam' || snapshot.isOutputOpen) {
      return formatLocalTimecode(snapshot);
    }
    return (
      generatorSettings && formatStart(generatorSettings, clock.getTimeMs())
    );
  }

  function getCaption(): string {
    if (mode === 'generate') {
      return formatRate(inputs.frameRateName);
    }
    if (status === 'waiting' && incomingRateName) {
      return formatMessage(messages.steadyHint);
    }
    if (localRateName) {
      return formatMessage(messages.jamAge, {
        rate: formatRate(localRateName),
        hours: Math.floor(jamAgeMinutes / 60),
        minutes: jamAgeMinutes % 60,
      });
    }
    if (!incomingRateName) {
      return formatMessage(messages.connectSource);
    }
    if (mode === 'jam') {
      return formatMessage(messages.jamHint);
    }
    const rate = formatRate(incomingRateName);
    return status === 'lost' ? formatMessage(messages.lastFrame, {rate}) : rate;
  }

  return {status, caption: getCaption(), selectText};
}
