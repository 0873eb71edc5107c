import xor from 'lodash-es/xor';
import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {commonMessages} from '../../../helpers/messages';
import {spacing} from '../../../helpers/tokens';
import type {EditorProps} from '../Editor';
import {Inspector} from '../inspector/Inspector';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {PlotActions} from './PlotActions';
import {
  createMultipleSelectionDrag,
  createSelectionDrag,
  findTarget,
} from './selectionDrags';

export function SelectTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const [isSelectingSeveral, setIsSelectingSeveral] = useState(false);

  useImperativeHandle(editor.toolRef, () => ({
    onTap(touch) {
      const target = findTarget(editor, touch);
      const tappedIds = target ? [target.element.id] : [];
      editor.select(
        isSelectingSeveral ? xor(editor.selectedIds, tappedIds) : tappedIds,
      );
    },
    createDrag: touch =>
      isSelectingSeveral
        ? createMultipleSelectionDrag(editor, touch)
        : createSelectionDrag(editor, touch),
  }));

  return (
    <>
      {isSelectingSeveral && (
        <View style={styles.modeRow}>
          <View style={styles.hint}>
            <Hint text={formatMessage(toolMessages.selectSeveralHint)} />
          </View>
          <Button
            variant="plain"
            label={formatMessage(toolMessages.selectAll)}
            onPress={() =>
              editor.select(editor.plot.elements.map(({id}) => id))
            }
          />
          <Button
            variant="plain"
            label={formatMessage(commonMessages.done)}
            onPress={() => setIsSelectingSeveral(false)}
          />
        </View>
      )}
      {editor.selection.length > 0 && (
        <Inspector
          editor={editor}
          onSelectSeveral={
            isSelectingSeveral ? undefined : () => setIsSelectingSeveral(true)
          }
        />
      )}
      {editor.selection.length === 0 && !isSelectingSeveral && (
        <PlotActions
          editor={editor}
          onSelectSeveral={() => setIsSelectingSeveral(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {flex: 1, paddingVertical: spacing.sm},
  modeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});
