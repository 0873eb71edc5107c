import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Patch} from '../../domain/patch/Patch';
import {spacing, type Tone} from '../../helpers/tokens';
import {Badge} from '../Badge';
import {patchMessages} from './messages';

/** The size of a patch, and a count of each kind of problem in it. */
export function PatchBadges({
  patch: {fixtures, universes, warnings},
}: {
  patch: Patch;
}) {
  const {formatMessage} = useIntl();

  function renderCount(
    message: MessageDescriptor,
    {length: count}: unknown[],
    tone?: Tone,
  ) {
    return (
      count > 0 && <Badge label={formatMessage(message, {count})} tone={tone} />
    );
  }

  return (
    <View style={styles.badges}>
      <Badge
        label={formatMessage(patchMessages.fixtureCount, {
          count: fixtures.length,
        })}
      />
      {renderCount(patchMessages.universeCount, universes)}
      {renderCount(
        patchMessages.overlapCount,
        warnings.filter(({kind}) => kind === 'overlap'),
        'warning',
      )}
      {renderCount(
        patchMessages.overflowCount,
        warnings.filter(({kind}) => kind === 'overflow'),
        'warning',
      )}
      {renderCount(
        patchMessages.unknownCount,
        fixtures.filter(({typeIssue}) => typeIssue),
        'warning',
      )}
      {renderCount(
        patchMessages.faultCount,
        fixtures.filter(({entry}) => entry.fixtureCheckStatus === 'fault'),
        'danger',
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2},
});
