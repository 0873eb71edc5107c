import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Separator} from '../../components/Card';
import {List} from '../../components/List';
import {ActiveUniverseRow} from '../../components/network/ActiveUniverseRow';
import {networkMessages} from '../../components/network/messages';
import {ListHeader} from '../../components/Section';
import type {Finding} from '../../domain/network/rig-check/Finding';
import {
  listActiveUniverses,
  type ActiveUniverse,
} from '../../domain/network/survey/activeUniverses';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {READABLE_WIDTH, spacing} from '../../helpers/tokens';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {FindingRow} from './FindingRow';
import {rigCheckMessages as messages} from './messages';
import {RigCheckSummary} from './RigCheckSummary';
import {ScanBanners} from './ScanBanners';
import type {TimedScan} from './useScan';

/** A string is a heading. */
type Item = Finding | string | ActiveUniverse;

/** The findings, and then the active universes. A wide screen shows them side by side. */
export function RigCheckResult({
  scan,
  findings,
}: {
  scan: TimedScan;
  findings: Finding[];
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {patch} = useCurrentPatch();
  const activeUniverses = listActiveUniverses(scan);
  const hasTwoColumns = useIsWideLayout() && activeUniverses.length > 0;
  const universeItems =
    activeUniverses.length > 0
      ? [formatMessage(networkMessages.activeUniverses), ...activeUniverses]
      : [];

  function renderItem({item}: {item: Item}) {
    if (typeof item === 'string') {
      return <ListHeader title={item} />;
    }
    return (
      <>
        {'kind' in item ? (
          <FindingRow finding={item} scan={scan} />
        ) : (
          <ActiveUniverseRow
            activeUniverse={item}
            onChoose={target => openScreen('DmxViewer', target)}
          />
        )}
        <Separator />
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      <RigCheckSummary scan={scan} findings={findings} />
      <ScanBanners scan={scan} />
      {patch.universes.length === 0 && (
        <Banner
          tone="data"
          message={formatMessage(messages.noShow)}
          action={{
            label: formatMessage(messages.chooseShow),
            onPress: () => openScreen('Shows'),
          }}
        />
      )}
    </View>
  );

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <List
          data={hasTwoColumns ? findings : [...findings, ...universeItems]}
          renderItem={renderItem}
          ItemSeparatorComponent={null}
          ListHeaderComponent={header}
        />
      </View>
      {hasTwoColumns && (
        <View style={styles.column}>
          <List
            data={universeItems}
            renderItem={renderItem}
            ItemSeparatorComponent={null}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  column: {flex: 1, maxWidth: READABLE_WIDTH + 2 * spacing.lg},
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
