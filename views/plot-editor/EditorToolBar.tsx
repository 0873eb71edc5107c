import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {ToolBar} from '../../components/ToolBar';
import {createThemedStyles, useIsWideLayout} from '../../helpers/theme';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import type {EditorProps, ToolName} from './Editor';
import {TOOLS} from './tools';
import {toolMessages} from './tools/messages';

export function EditorToolBar({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const guard = useEntitlementGuard();

  const chooseDrawingTool = guard((toolName: ToolName) => {
    editor.select([]);
    editor.setToolName(toolName);
  });
  const items = (Object.keys(TOOLS) as ToolName[]).map(toolName => ({
    label: formatMessage(toolMessages[toolName]),
    icon: TOOLS[toolName].icon,
    isSelected: toolName === editor.toolName,
    onPress: () =>
      toolName === 'select'
        ? editor.setToolName(toolName)
        : chooseDrawingTool(toolName),
  }));

  return isWide ? (
    <ScrollView alwaysBounceVertical={false} style={styles.rail}>
      <ToolBar items={items} isVertical />
    </ScrollView>
  ) : (
    <ToolBar items={items} />
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  rail: {flexGrow: 0, flexShrink: 0, backgroundColor: colors.bar},
}));
