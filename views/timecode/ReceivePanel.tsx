import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {ScrollContent} from '../../components/ScrollContent';
import {formatUserBits} from '../../domain/timecode/timecodeText';
import {InputCard} from './InputCard';
import {LiveRow} from './LiveRow';
import {messages} from './messages';
import {NoticeBanner} from './NoticeBanner';
import {ReadoutCard} from './ReadoutCard';

export function ReceivePanel() {
  const {formatMessage} = useIntl();
  return (
    <ScrollContent isFullWidth>
      <NoticeBanner />
      <ReadoutCard mode="receive" />
      <Columns
        first={<InputCard />}
        second={
          <RowGroup>
            <LiveRow
              label={formatMessage(messages.direction)}
              selectText={({reception}) =>
                reception?.isLocked
                  ? formatMessage(messages[reception.direction])
                  : null
              }
            />
            <LiveRow
              label={formatMessage(messages.speed)}
              selectText={({reception}) =>
                reception?.isLocked
                  ? `${(reception.speed * 100).toFixed(1)}%`
                  : null
              }
            />
            <LiveRow
              label={formatMessage(messages.userBits)}
              selectText={({reception}) =>
                reception && formatUserBits(reception.userBits)
              }
            />
          </RowGroup>
        }
      />
    </ScrollContent>
  );
}
