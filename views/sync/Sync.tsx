import BranchesOutlined from '@ant-design/icons-svg/es/asn/BranchesOutlined';
import HistoryOutlined from '@ant-design/icons-svg/es/asn/HistoryOutlined';
import LockOutlined from '@ant-design/icons-svg/es/asn/LockOutlined';
import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Row, ValueRow} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {useNavigation} from '../../helpers/navigation';
import {useSyncSummary} from '../../helpers/useSyncSummary';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppDispatch} from '../../store/hooks';
import {syncRequested} from '../../store/sync/slice';
import {disableSync, enableSync} from '../../store/sync/thunks';
import {messages} from './messages';
import {SyncProblemBanner} from './SyncProblemBanner';

const EXPLANATIONS = [
  {id: 'latest', icon: HistoryOutlined},
  {id: 'private', icon: LockOutlined},
  {id: 'platforms', icon: SwapOutlined},
] as const;

export function Sync() {
  const {formatMessage, formatNumber} = useIntl();
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigation();
  const summary = useSyncSummary();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const isUpToDate =
    !summary.isRunning && !summary.problem && summary.pendingCount === 0;
  useTopBar({title: formatMessage(messages.title)});

  async function signIn() {
    setIsSigningIn(true);
    await dispatch(enableSync());
    setIsSigningIn(false);
  }

  return (
    <>
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            label={formatMessage(messages.enable, {
              provider: summary.providerName,
            })}
            description={formatMessage(messages.enableHint)}
            value={summary.isEnabled || isSigningIn}
            isDisabled={isSigningIn}
            onChange={isOn => (isOn ? signIn() : dispatch(disableSync()))}
          />
        </RowGroup>
        <SyncProblemBanner onSignIn={signIn} />
        {summary.conflictCount > 0 && (
          <RowGroup>
            <Row
              hasChevron
              icon={BranchesOutlined}
              iconColor="warning"
              title={formatMessage(messages.conflicts)}
              subtitle={formatMessage(messages.conflictCount, {
                count: summary.conflictCount,
              })}
              subtitleColor="warning"
              onPress={() => openScreen('SyncConflicts')}
            />
          </RowGroup>
        )}
        {summary.isEnabled && (
          <RowGroup>
            {!summary.problem && (
              <ValueRow
                label={formatMessage(messages.status)}
                value={summary.label}
                valueColor={isUpToDate ? 'success' : 'textMuted'}
              />
            )}
            <ValueRow
              label={formatMessage(messages.lastSync)}
              value={formatMessage(
                summary.lastSyncedAt === null ? messages.never : messages.time,
                {time: summary.lastSyncedAt},
              )}
            />
            <ValueRow
              label={formatMessage(messages.pending)}
              value={formatNumber(summary.pendingCount)}
            />
          </RowGroup>
        )}
        <Section title={formatMessage(messages.howItWorks)}>
          <RowGroup>
            {EXPLANATIONS.map(({id, icon}) => (
              <Row
                key={id}
                icon={icon}
                title={formatMessage(messages[`${id}.title`])}
                subtitle={formatMessage(messages[`${id}.text`])}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      {summary.isEnabled && (
        <BottomBar>
          <Button
            variant="primary"
            icon={SyncOutlined}
            label={formatMessage(messages.syncNow)}
            isBusy={summary.isRunning}
            onPress={() => dispatch(syncRequested())}
          />
        </BottomBar>
      )}
    </>
  );
}
