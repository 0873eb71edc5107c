import uniq from 'lodash-es/uniq';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/Card';
import {PatchRow} from '../../components/patch/PatchRow';
import {UniverseMap} from '../../components/patch/UniverseMap';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import type {PatchEntry} from '../../domain/patch/records';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';
import type {DraftPatch} from './useDraftPatch';

/** A long run shows this many rows at each end. */
const END_ROW_COUNT = 3;

export function DraftPreview({
  draftPatch: {patch, drafts, draftIds},
}: {
  draftPatch: DraftPatch;
}) {
  const {formatMessage} = useIntl();
  const firstDrafts = drafts.slice(0, END_ROW_COUNT);
  const lastDrafts = drafts.slice(END_ROW_COUNT).slice(-END_ROW_COUNT);
  const hiddenCount = drafts.length - firstDrafts.length - lastDrafts.length;
  const universes = uniq(
    [...firstDrafts, ...lastDrafts].flatMap(({addresses}) =>
      addresses.map(({universe}) => universe),
    ),
  );

  const renderRow = ({id}: PatchEntry) => (
    <View accessible key={id} style={styles.row}>
      <PatchRow fixture={patch.fixturesById.get(id)!} patch={patch} />
    </View>
  );

  return (
    <Section title={formatMessage(messages.preview)}>
      {universes.map(universe => (
        <UniverseMap
          key={universe}
          patch={patch}
          universe={universe}
          highlightedIds={draftIds}
        />
      ))}
      <RowGroup>
        {firstDrafts.map(renderRow)}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textMuted" style={styles.hiddenRows}>
            {formatMessage(messages.hiddenRows, {count: hiddenCount})}
          </Text>
        )}
        {lastDrafts.map(renderRow)}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', padding: spacing.md},
  hiddenRows: {padding: spacing.sm, textAlign: 'center'},
});
