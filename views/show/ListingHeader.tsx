import isEqual from 'lodash-es/isEqual';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ChipRow} from '../../components/Chip';
import type {Option} from '../../components/Option';
import {UniverseMap} from '../../components/patch/UniverseMap';
import {
  EMPTY_FIELD_FILTER,
  isInScope,
  type PatchScope,
} from '../../domain/patch/filterFixtures';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';
import type {PatchListing} from './usePatchListing';

// A large show has over a hundred chips, and most edits change none of them.
const ScopeChips = memo(ChipRow<PatchScope>, isEqual);

/** The universe chips, the chosen universe's map, and a notice while a filter hides fixtures. */
export function ListingHeader({
  listing,
  hasMap,
}: {
  listing: PatchListing;
  hasMap: boolean;
}) {
  const {formatMessage} = useIntl();
  const {patch, fixtures, scope, filter} = listing;

  const problemOptions = (['warnings', 'faults', 'unpatched'] as const).flatMap(
    value => {
      const count = patch.fixtures.filter(fixture =>
        isInScope(patch, fixture, value),
      ).length;
      return count > 0
        ? {value, label: formatMessage(messages[`${value}Chip`], {count})}
        : [];
    },
  );
  const options: Option<PatchScope>[] = [
    {value: 'all', label: formatMessage(messages.all)},
    ...problemOptions,
    ...patch.universes.map(universe => ({
      value: universe,
      label: formatMessage(messages.universeChip, {universe}),
    })),
  ];

  return (
    <View style={styles.header}>
      <ScopeChips
        label={formatMessage(messages.scope)}
        options={options}
        value={scope}
        onChange={listing.setScope}
      />
      {hasMap && typeof scope === 'number' && (
        <View style={styles.inset}>
          <UniverseMap patch={patch} universe={scope} />
        </View>
      )}
      {Object.values(filter).some(value => value !== null) && (
        <View style={styles.inset}>
          <Banner
            tone="data"
            message={formatMessage(messages.filtered, {
              count: fixtures.length,
              totalCount: patch.fixtures.length,
            })}
            action={{
              label: formatMessage(commonMessages.clearFilters),
              onPress: () => listing.setFilter(EMPTY_FIELD_FILTER),
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingVertical: spacing.xs},
  inset: {paddingHorizontal: spacing.lg},
});
