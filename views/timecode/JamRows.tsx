import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {
  formatIncomingTimecode,
  getDifferenceFrames,
  type SessionSnapshot,
} from '../../domain/timecode/SessionSnapshot';
import {formatUserBits} from '../../domain/timecode/timecodeText';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {intl} from '../../helpers/intl';
import {LiveRow} from './LiveRow';
import {messages} from './messages';
import {OutputRow} from './OutputRow';
import {getInputStatus} from './useReadout';

function describeIncoming(snapshot: SessionSnapshot): string | null {
  const status = getInputStatus(snapshot);
  return status === 'locked'
    ? formatIncomingTimecode(snapshot)
    : intl.formatMessage(messages[`status.${status}`]);
}

function describeDifference(snapshot: SessionSnapshot): string | null {
  const sourceClock = snapshot.reception?.sourceClock;
  if (!snapshot.localClock || !sourceClock) {
    return null;
  }
  const frames = getDifferenceFrames(snapshot);
  if (frames === null) {
    const rate = intl.formatMessage(
      messages[`rate.${sourceClock.frameRate.name}`],
    );
    return intl.formatMessage(messages.otherRate, {rate});
  }
  return intl.formatMessage(messages.differenceFrames, {
    difference: formatSignedNumber(frames, 1),
    isPlural: Math.abs(frames) > 1,
  });
}

function describeUserBits({
  localClock,
  reception,
}: SessionSnapshot): string | null {
  const source = localClock ?? reception;
  return source && formatUserBits(source.userBits);
}

export function JamRows() {
  const {formatMessage} = useIntl();
  return (
    <RowGroup>
      <LiveRow
        label={formatMessage(messages.incoming)}
        selectText={describeIncoming}
      />
      <LiveRow
        label={formatMessage(messages.difference)}
        selectText={describeDifference}
      />
      <LiveRow
        label={formatMessage(messages.userBits)}
        selectText={describeUserBits}
      />
      <OutputRow />
    </RowGroup>
  );
}
