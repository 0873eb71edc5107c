import CreditCardOutlined from '@ant-design/icons-svg/es/asn/CreditCardOutlined';
import ReloadOutlined from '@ant-design/icons-svg/es/asn/ReloadOutlined';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {
  TRIAL_DAY_COUNT,
  type Entitlement,
} from '../../domain/subscription/Entitlement';
import {intl} from '../../helpers/intl';
import {useNavigation} from '../../helpers/navigation';
import {useColors} from '../../helpers/theme';
import {useEntitlementSummary} from '../../helpers/useEntitlementSummary';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useOpenUrl} from '../../helpers/useOpenUrl';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {useAppDispatch} from '../../store/hooks';
import {refreshEntitlement} from '../../store/subscription/thunks';
import {messages} from './messages';
import {StoreNotice} from './StoreNotice';
import {useStoreRequests} from './useStoreRequests';

function describeEntitlement({
  status,
  trialEndsAt,
  renewsAt,
}: Entitlement): string {
  switch (status) {
    case 'trial':
      return intl.formatMessage(
        trialEndsAt === null ? messages.trialStarted : messages.trialEnds,
        {date: trialEndsAt},
      );
    case 'active':
      return intl.formatMessage(
        renewsAt === null ? messages.doesNotRenew : messages.renews,
        {date: renewsAt},
      );
    case 'expired':
      return intl.formatMessage(messages.locked);
  }
}

export function Subscription() {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigation();
  const colors = useColors();
  const openUrl = useOpenUrl();
  const entitlement = useEntitlementSummary();
  const {runningKind, notice, startRestore} = useStoreRequests();
  const {value: isStoreReachable, reload} = useLoadedValue(
    useCallback(() => dispatch(refreshEntitlement()), [dispatch]),
  );
  useTopBar({title: formatMessage(messages.title)});

  return (
    <>
      <ScrollContent>
        <Card>
          <Text role="heading" variant="title">
            {entitlement.label}
          </Text>
          {entitlement.status === 'trial' && (
            <ProgressBar
              label={entitlement.label}
              fraction={entitlement.trialDaysLeft / TRIAL_DAY_COUNT}
            />
          )}
          <Text variant="paragraph" color="textMuted">
            {describeEntitlement(entitlement)}
          </Text>
        </Card>
        {notice && <StoreNotice kind={notice} />}
        {!notice && isStoreReachable === false && (
          <StoreNotice kind="unreachable" onRetry={reload} />
        )}
        <RowGroup>
          <Row
            hasChevron
            icon={CreditCardOutlined}
            title={formatMessage(messages.manage)}
            subtitle={formatMessage(messages.manageHint, {
              store: formatMessage(messages[billing.storeName]),
            })}
            onPress={() => openUrl(billing.managementUrl)}
          />
          <Row
            icon={ReloadOutlined}
            title={formatMessage(messages.restore)}
            trailing={
              runningKind === 'restore' && (
                <ActivityIndicator color={colors.accent} />
              )
            }
            onPress={startRestore}
          />
        </RowGroup>
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.alwaysFree)}
        </Text>
      </ScrollContent>
      {entitlement.status !== 'active' && (
        <BottomBar>
          <Button
            variant="primary"
            label={formatMessage(messages.seePlans)}
            onPress={() => openScreen('Paywall')}
          />
        </BottomBar>
      )}
    </>
  );
}
