import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useTopBar} from '../../helpers/useTopBar';
import {messages} from './messages';
import {Preferences} from './Preferences';

export function Settings() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  useTopBar({title: formatMessage(commonMessages.settings)});

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={<Preferences />}
        second={
          <Section title={formatMessage(messages.app)}>
            <RowGroup>
              <Row
                hasChevron
                icon={InfoCircleOutlined}
                title={formatMessage(messages.about)}
                onPress={() => openScreen('About')}
              />
            </RowGroup>
          </Section>
        }
      />
    </ScrollContent>
  );
}
