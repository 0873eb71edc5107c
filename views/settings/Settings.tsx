import FileTextOutlined from '@ant-design/icons-svg/es/asn/FileTextOutlined';
import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import SafetyOutlined from '@ant-design/icons-svg/es/asn/SafetyOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useTopBar} from '../../helpers/useTopBar';
import {AccountsSection} from './AccountsSection';
import {messages} from './messages';
import {Preferences} from './Preferences';
import {StorageSection} from './StorageSection';

export function Settings() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  useTopBar({title: formatMessage(commonMessages.settings)});

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={
          <>
            <AccountsSection />
            <Preferences />
          </>
        }
        second={
          <>
            <StorageSection />
            <Section title={formatMessage(messages.app)}>
              <RowGroup>
                <Row
                  hasChevron
                  icon={InfoCircleOutlined}
                  title={formatMessage(messages.about)}
                  onPress={() => openScreen('About')}
                />
                <Row
                  hasChevron
                  icon={FileTextOutlined}
                  title={formatMessage(messages.terms)}
                  onPress={() => openScreen('Legal', {page: 'terms'})}
                />
                <Row
                  hasChevron
                  icon={SafetyOutlined}
                  title={formatMessage(messages.privacy)}
                  onPress={() => openScreen('Legal', {page: 'privacy'})}
                />
              </RowGroup>
            </Section>
          </>
        }
      />
    </ScrollContent>
  );
}
