import CloudSyncOutlined from '@ant-design/icons-svg/es/asn/CloudSyncOutlined';
import CreditCardOutlined from '@ant-design/icons-svg/es/asn/CreditCardOutlined';
import UserOutlined from '@ant-design/icons-svg/es/asn/UserOutlined';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementSummary} from '../../helpers/useEntitlementSummary';
import {useSyncSummary} from '../../helpers/useSyncSummary';
import {messages} from './messages';

export function AccountsSection() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const entitlement = useEntitlementSummary();
  const sync = useSyncSummary();
  return (
    <Section title={formatMessage(messages.accounts)}>
      <RowGroup>
        <Row
          hasChevron
          icon={CreditCardOutlined}
          title={formatMessage(messages.subscription)}
          subtitle={entitlement.label}
          subtitleColor={
            entitlement.status === 'expired' ? 'warning' : 'textMuted'
          }
          onPress={() => openScreen('Subscription')}
        />
        <Row
          hasChevron
          icon={CloudSyncOutlined}
          title={formatMessage(messages.sync)}
          subtitle={sync.label}
          subtitleColor={
            sync.isEnabled && sync.problem ? 'warning' : 'textMuted'
          }
          trailing={
            sync.conflictCount > 0 && (
              <Badge
                tone="warning"
                label={formatMessage(messages.conflictCount, {
                  count: sync.conflictCount,
                })}
              />
            )
          }
          onPress={() => openScreen('Sync')}
        />
        <Row
          hasChevron
          icon={UserOutlined}
          title={formatMessage(messages.gdtfAccount)}
          subtitle={formatMessage(messages.gdtfAccountHint)}
          onPress={() => openScreen('GdtfAccount')}
        />
      </RowGroup>
    </Section>
  );
}
