import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useShowToast} from '../../helpers/toast';
import {useServices} from '../../services/useServices';
import {useAppDispatch} from '../../store/hooks';
import {restorePurchases} from '../../store/subscription/thunks';
import {messages} from './messages';
import type {StoreNoticeKind} from './StoreNotice';

type RequestKind = 'purchase' | 'restore';
type Outcome = StoreNoticeKind | 'purchased' | 'restored' | 'canceled';

/** Runs one purchase or restore at a time, and keeps what the user must be told. */
export function useStoreRequests() {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [runningKind, setRunningKind] = useState<RequestKind | null>(null);
  const [notice, setNotice] = useState<StoreNoticeKind | null>(null);

  async function runRequest(kind: RequestKind, send: () => Promise<Outcome>) {
    if (runningKind) {
      return;
    }
    setRunningKind(kind);
    setNotice(null);
    const outcome = await send().catch((): Outcome => 'unreachable');
    setRunningKind(null);
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast({message: formatMessage(messages[outcome])});
    } else if (outcome !== 'canceled') {
      setNotice(outcome);
    }
  }

  return {
    runningKind,
    notice,
    startPurchase: (productId: string) =>
      runRequest('purchase', () => billing.purchase(productId)),
    startRestore: () =>
      runRequest('restore', async () =>
        (await dispatch(restorePurchases())) ? 'restored' : 'nothingToRestore',
      ),
  };
}
