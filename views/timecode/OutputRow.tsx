import {useIntl} from 'react-intl';
import {ValueRow} from '../../components/Row';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {messages} from './messages';
import {useSessionValue} from './sessionContext';
import {useAudioRoute} from './useAudioRoute';

export function OutputRow() {
  const {formatMessage} = useIntl();
  const port = formatMessage(messages[`output.${useAudioRoute().output}`]);
  const isOutputOpen = useSessionValue(snapshot => snapshot.isOutputOpen);
  const level = useSessionValue(snapshot =>
    formatSignedNumber(snapshot.outputLevelDbfs),
  );
  return (
    <ValueRow
      label={formatMessage(messages.output)}
      value={formatMessage(
        isOutputOpen ? messages.outputSummary : messages.outputOff,
        {port, level},
      )}
    />
  );
}
