import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import type {Scout} from '../../../domain/scout/records';
import {useIsWideLayout} from '../../../helpers/theme';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {BlockActionSheet} from '../blocks/BlockActionSheet';
import {MarkupBar} from '../markup/MarkupBar';
import {useMarkupSession} from '../markup/useMarkupSession';
import {BlockList} from './BlockList';
import {CaptureBar} from './CaptureBar';
import {EditorTopBar} from './EditorTopBar';
import {TabSelector} from './TabSelector';
import {TypingBar} from './TypingBar';
import {useBlockHost} from './useBlockHost';

export function ScoutEditor({
  scoutId,
  blockId,
}: ScoutsScreenProps['ScoutEditor']) {
  const scout = useAppSelector(state => selectRecord(state, 'scouts', scoutId));
  return scout ? (
    <Editor scout={scout} initialBlockId={blockId} />
  ) : (
    <MissingRecordState />
  );
}

function Editor({
  scout,
  initialBlockId,
}: {
  scout: Scout;
  initialBlockId?: string;
}) {
  const isWide = useIsWideLayout();
  const initialTabId = useAppSelector(
    state => selectRecord(state, 'scoutBlocks', initialBlockId)?.tabId,
  );
  const [selectedTabId, setSelectedTabId] = useState(initialTabId);
  const tabId = (
    scout.tabs.find(({id}) => id === selectedTabId) ?? scout.tabs[0]
  ).id;
  const tab = {scoutId: scout.id, tabId};
  const markupSession = useMarkupSession();
  const {host, typingBlockId, actionsBlockId, closeActions} = useBlockHost();

  function selectTab(nextTabId: string) {
    host.stopTyping();
    setSelectedTabId(nextTabId);
  }

  return (
    <>
      <EditorTopBar
        scout={scout}
        tabId={tabId}
        markupSession={markupSession}
        onAction={host.stopTyping}
      />
      <View style={[styles.fill, isWide && styles.row]}>
        <TabSelector
          scout={scout}
          tabId={tabId}
          isSidebar={isWide}
          onSelect={selectTab}
        />
        <View style={styles.fill}>
          <BlockList
            key={tabId}
            tab={tab}
            host={host}
            initialBlockId={initialBlockId}
            typingBlockId={typingBlockId}
            isMarkingUp={markupSession.isActive}
            drawing={markupSession.drawing}
          />
        </View>
      </View>
      {markupSession.isActive && <MarkupBar session={markupSession} />}
      {typingBlockId && <TypingBar blockId={typingBlockId} host={host} />}
      {!markupSession.isActive && !typingBlockId && (
        <CaptureBar tab={tab} host={host} />
      )}
      <BlockActionSheet
        scout={scout}
        blockId={actionsBlockId}
        host={host}
        onClose={closeActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});
