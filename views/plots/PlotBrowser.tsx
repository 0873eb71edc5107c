import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../components/Chip';
import {plotMessages} from '../../components/plot/messages';
import {PlotGrid} from '../../components/plot/PlotGrid';
import {useKindOptions} from '../../components/plot/plotOptions';
import {SearchBar} from '../../components/SearchField';
import {NoResultsState} from '../../components/states/NoResultsState';
import {StateView} from '../../components/states/StateView';
import type {Plot, PlotKind} from '../../domain/plot/records';
import {filterByQuery} from '../../domain/text/search';
import {useIsWideLayout} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectTable} from '../../store/records/selectors';
import {messages} from './messages';

interface PlotBrowserProps {
  plots: Plot[];
  /** Null lists every kind. */
  kind: PlotKind | null;
  onChangeKind: (kind: PlotKind | null) => void;
}

/** The plots, under a search field and a filter by kind. */
export function PlotBrowser({plots, kind, onChangeKind}: PlotBrowserProps) {
  const {formatMessage} = useIntl();
  const shows = useAppSelector(state => selectTable(state, 'shows'));
  const isWide = useIsWideLayout();
  const kindOptions = useKindOptions();
  const [query, setQuery] = useState('');
  const matches = filterByQuery(
    plots.filter(plot => kind === null || plot.kind === kind),
    query,
    plot => `${plot.name} ${shows[plot.showId ?? '']?.name ?? ''}`,
  );
  const emptyState =
    query.trim() === '' ? (
      <StateView
        icon={GatewayOutlined}
        iconColor="textMuted"
        title={formatMessage(messages.emptyKindTitle, {kind})}
        message={formatMessage(messages.emptyKindMessage)}
      />
    ) : (
      <NoResultsState query={query} />
    );
  return (
    <>
      <View style={isWide && styles.wideFilters}>
        <View style={isWide && styles.wideSearch}>
          <SearchBar
            label={formatMessage(messages.search)}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <ChipRow
          label={formatMessage(plotMessages.kind)}
          options={[
            {value: null, label: formatMessage(messages.all)},
            ...kindOptions,
          ]}
          value={kind}
          onChange={onChangeKind}
        />
      </View>
      {matches.length > 0 ? (
        <PlotGrid plots={matches} scrollResetKey={`${kind} ${query}`} />
      ) : (
        emptyState
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideFilters: {flexDirection: 'row'},
  wideSearch: {flex: 1},
});
