import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {OutputBar} from '../../components/output/OutputBar';
import {OutputButtons} from '../../components/output/OutputButtons';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {spacing} from '../../helpers/tokens';
import {useIsLandscapePhone} from '../../helpers/useIsLandscapePhone';
import {MinHeightArea} from './MinHeightArea';

const MIN_PANE_HEIGHT = 340;
/** The swatches then share a row with the attribute groups. */
const MIN_LANDSCAPE_PANE_HEIGHT = 290;

/** Keeps the output switch and Blackout in view: around children, or beside them on a phone in landscape. */
export function ConsoleLayout({
  live,
  children,
}: PropsWithChildren<{live: LiveConsole}>) {
  const hasSideColumn = useIsLandscapePhone();
  return (
    <View style={[styles.container, hasSideColumn && styles.columns]}>
      <View style={hasSideColumn && styles.sideColumn}>
        <View style={styles.outputBar}>
          <OutputBar live={live} />
        </View>
        {hasSideColumn && <OutputButtons live={live} />}
      </View>
      <MinHeightArea
        minHeight={hasSideColumn ? MIN_LANDSCAPE_PANE_HEIGHT : MIN_PANE_HEIGHT}>
        {children}
      </MinHeightArea>
      {!hasSideColumn && <OutputButtons live={live} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, paddingTop: spacing.sm},
  columns: {flexDirection: 'row-reverse'},
  sideColumn: {width: 290, justifyContent: 'space-between'},
  outputBar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
