import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {NetworkBanners} from '../../components/network/NetworkBanners';
import {useActiveEffect} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {FlickerHeader} from './FlickerHeader';
import {ModeSelector} from './ModeSelector';
import {SlotCard} from './SlotCard';
import {SlotInspector} from './SlotDetail';
import {SourceCard} from './SourceCard';
import {UniverseSelector} from './UniverseSelector';
import {INSPECTOR_WIDTH, useViewerLayout} from './useViewerLayout';
import {useViewerState} from './useViewerState';
import {ViewerActions} from './ViewerActions';
import {ViewerBody} from './ViewerBody';
import type {ViewerControls} from './ViewerControls';

export function LiveViewer(controls: ViewerControls) {
  const {viewer, onChangeUniverse, onOpenSheet} = controls;
  const {hasInspector, isShort} = useViewerLayout();
  const failure = useViewerState(viewer, 'failure');
  const isLimitReached = useViewerState(viewer, 'isLimitReached');
  const hasNoSource = useViewerState(viewer, 'hasNoSource');
  const finderStartedAtMs = useViewerState(viewer, 'finderStartedAtMs');
  const isFinderRunning = finderStartedAtMs !== null;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const toggleSlot = useCallback(
    (slotIndex: number) =>
      setSelectedIndex(previous => (previous === slotIndex ? null : slotIndex)),
    [],
  );
  useActiveEffect(viewer.startListening);
  useKeepAwake();

  const header = (
    <>
      {isFinderRunning ? (
        <FlickerHeader {...controls} startedAtMs={finderStartedAtMs} />
      ) : (
        <UniverseSelector
          target={viewer.target}
          onChange={onChangeUniverse}
          onChoose={() => onOpenSheet('universes')}
        />
      )}
      {(isFinderRunning || (hasInspector && !hasNoSource)) && (
        <ModeSelector {...controls} />
      )}
      <NetworkBanners failure={failure} isLimitReached={isLimitReached} />
      {!hasNoSource && !(isFinderRunning && isShort) && (
        <SourceCard viewer={viewer} onPress={() => onOpenSheet('sources')} />
      )}
    </>
  );
  const body = (
    <View style={styles.fill}>
      <ViewerBody
        {...controls}
        selectedIndex={selectedIndex}
        onSelectSlot={toggleSlot}
      />
    </View>
  );

  return (
    <>
      {hasInspector ? (
        <View style={styles.columns}>
          {body}
          <ScrollView
            style={styles.inspector}
            contentContainerStyle={styles.inspectorContent}>
            {header}
            {!hasNoSource && (
              <SlotInspector viewer={viewer} slotIndex={selectedIndex} />
            )}
          </ScrollView>
        </View>
      ) : (
        <>
          <View style={styles.header}>{header}</View>
          {body}
          {selectedIndex !== null && !hasNoSource && (
            <SlotCard viewer={viewer} slotIndex={selectedIndex} />
          )}
        </>
      )}
      <ViewerActions {...controls} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  columns: {flex: 1, flexDirection: 'row', paddingTop: spacing.md},
  inspector: {flexGrow: 0, width: INSPECTOR_WIDTH},
  inspectorContent: {
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
