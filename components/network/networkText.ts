import {
  getShowUniverse,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {intl} from '../../helpers/intl';
import type {NetworkInterface} from '../../services/network/ShowNetwork';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import type {ChartAxis} from '../charts/LineChart';
import {networkMessages} from './messages';

/** The last 30 s, in seconds relative to now. */
export const RECENT_TIME_AXIS: ChartAxis = {
  min: -30,
  max: 0,
  ticks: [-30, -20, -10, 0],
  formatTick: seconds =>
    intl.formatMessage(networkMessages.secondsAgo, {
      seconds: Math.abs(seconds),
    }),
};

/** Returns "Wi-Fi · 10.101.50.12/16". */
export function describeInterface({
  kind,
  address,
  prefixLength,
}: NetworkInterface): string {
  return `${intl.formatMessage(networkMessages[kind])} · ${address}/${prefixLength}`;
}

/** The returned function gives "sACN universe 1" or "Art-Net 0 (universe 1)". */
export function useDescribeUniverse() {
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  return (target: NetworkUniverse) =>
    intl.formatMessage(networkMessages[`${target.protocol}Universe`], {
      universe: target.universe,
      showUniverse: getShowUniverse(target, firstArtNetUniverse),
    });
}
