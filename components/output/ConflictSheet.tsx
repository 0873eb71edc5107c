import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  getMergeOutcome,
  type MergeOutcome,
  type OtherSource,
} from '../../domain/console/output/otherSources';
import type {Output} from '../../domain/console/output/Output';
import {getSourceTitle} from '../../domain/network/Source';
import {PROTOCOL_NAMES} from '../../domain/network/universes';
import {spacing} from '../../helpers/tokens';
import {selectOutputSettings} from '../../store/console/selectors';
import {useAppSelector} from '../../store/hooks';
import {Badge} from '../Badge';
import {Banner} from '../Banner';
import {Card} from '../Card';
import {Sheet} from '../sheets/Sheet';
import {Text} from '../Text';
import {DelayedSheetButtons} from './DelayedSheetButtons';
import {messages} from './messages';
import {describeUniverses} from './outputText';

const OUTCOME_TONES = {
  overridesUniverse: 'danger',
  overridesControlledSlots: 'danger',
  highestLevelWins: 'warning',
  dependsOnSlot: 'warning',
  dependsOnNode: 'warning',
  isOverridden: 'warning',
  otherIsOutranked: 'data',
} as const;

interface ConflictSheetProps {
  output: Output;
  conflicts: OtherSource[];
}

export function ConflictSheet({output, conflicts}: ConflictSheetProps) {
  const {formatMessage} = useIntl();
  const settings = useAppSelector(selectOutputSettings);
  const getOutcome = (source: OtherSource) =>
    getMergeOutcome(settings, source, conflicts);
  const conflictsBySender = groupBy(conflicts, source =>
    JSON.stringify([{...source, universe: undefined}, getOutcome(source)]),
  );
  return (
    <Sheet
      isPersistent
      title={formatMessage(messages.conflictTitle)}
      onClose={output.declineConflicts}
      footer={
        <DelayedSheetButtons
          label={formatMessage(messages.sendAnyway)}
          onPress={output.acceptConflicts}
          onCancel={output.declineConflicts}
        />
      }>
      {Object.entries(conflictsBySender).map(([key, sources]) => (
        <SenderCard
          key={key}
          sources={sources}
          outcome={getOutcome(sources[0])}
        />
      ))}
    </Sheet>
  );
}

/** sources differ only in universe. */
function SenderCard({
  sources,
  outcome,
}: {
  sources: OtherSource[];
  outcome: MergeOutcome;
}) {
  const {formatMessage} = useIntl();
  const settings = useAppSelector(selectOutputSettings);
  const [{address, protocol, priorities}] = sources;

  const universes = sources.map(({universe}) => universe);
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{getSourceTitle(sources[0])}</Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(messages.sourceDetails, {
              address,
              protocol: PROTOCOL_NAMES[protocol],
              universes: describeUniverses(universes),
            })}
          </Text>
        </View>
        {priorities && (
          <Badge
            label={formatMessage(messages.priority, {
              priority: uniq([priorities.min, priorities.max]).join('–'),
            })}
          />
        )}
      </View>
      <Banner
        tone={OUTCOME_TONES[outcome]}
        message={formatMessage(messages[outcome], {
          priority: settings.priority,
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  texts: {flex: 1, gap: 2},
});
