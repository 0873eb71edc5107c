import {useIntl} from 'react-intl';
import {PLOT_KINDS, type PlotKind} from '../../domain/plot/records';
import {sortNaturally} from '../../domain/text/naturalOrder';
import {useAppSelector} from '../../store/hooks';
import {selectRecords} from '../../store/records/selectors';
import type {Option} from '../Option';
import {plotMessages} from './messages';

export function useKindOptions(): Option<PlotKind>[] {
  const {formatMessage} = useIntl();
  return PLOT_KINDS.map(kind => ({
    value: kind,
    label: formatMessage(plotMessages[kind]),
  }));
}

/** The first option is no show. */
export function useShowOptions(): Option<string | null>[] {
  const {formatMessage} = useIntl();
  const shows = useAppSelector(state => selectRecords(state, 'shows'));
  return [
    {value: null, label: formatMessage(plotMessages.noShow)},
    ...sortNaturally(shows, show => show.name).map(show => ({
      value: show.id,
      label: show.name,
    })),
  ];
}
