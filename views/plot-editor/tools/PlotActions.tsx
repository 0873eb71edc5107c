import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import GroupOutlined from '@ant-design/icons-svg/es/asn/GroupOutlined';
import InboxOutlined from '@ant-design/icons-svg/es/asn/InboxOutlined';
import PictureOutlined from '@ant-design/icons-svg/es/asn/PictureOutlined';
import SearchOutlined from '@ant-design/icons-svg/es/asn/SearchOutlined';
import SnippetsOutlined from '@ant-design/icons-svg/es/asn/SnippetsOutlined';
import TagsOutlined from '@ant-design/icons-svg/es/asn/TagsOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useIsWideLayout} from '../../../helpers/theme';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import type {EditorProps} from '../Editor';
import {inspectorMessages} from '../inspector/messages';
import {useUnplacedEntries} from '../palette/useUnplacedEntries';
import {FindSheet} from '../sheets/FindSheet';
import {LabelFieldsSheet} from '../sheets/LabelFieldsSheet';
import {useClipboard} from '../useClipboard';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {PanelChips} from './PanelChips';
import {TRUSS_ICON} from './trussIcon';

/** The tools that an empty plot offers. */
const START_TOOL_NAMES = {
  lighting: ['run', 'background'],
  network: ['symbol'],
  power: ['symbol', 'background'],
} as const;
const START_ICONS = {
  run: TRUSS_ICON,
  symbol: BulbOutlined,
  background: PictureOutlined,
};

/** The select tool's panel while nothing is selected. */
export function PlotActions({
  editor,
  onSelectSeveral,
}: EditorProps & {onSelectSeveral: () => void}) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const guard = useEntitlementGuard();
  const {canPaste, pasteElements} = useClipboard(editor);
  const count = useUnplacedEntries(editor.plot).length;
  const [sheet, setSheet] = useState<'find' | 'fields' | null>(null);
  const closeSheet = () => setSheet(null);
  const isEmpty = editor.plot.elements.length === 0;
  const hasFigures = editor.scene.figures.length > 0;
  const startChips = START_TOOL_NAMES[editor.plot.kind].map(
    toolName =>
      isEmpty && {
        label: formatMessage(toolMessages[`${toolName}Start`]),
        icon: START_ICONS[toolName],
        onPress: guard(() => editor.setToolName(toolName)),
      },
  );
  return (
    <>
      {isWide && hasFigures && (
        <Hint text={formatMessage(toolMessages.selectHint)} />
      )}
      <PanelChips
        chips={[
          canPaste && {
            label: formatMessage(inspectorMessages.paste),
            icon: SnippetsOutlined,
            onPress: pasteElements,
          },
          ...startChips,
          count > 0 && {
            label: formatMessage(toolMessages.unplaced, {count}),
            icon: InboxOutlined,
            onPress: guard(() => editor.setToolName('symbol')),
          },
          hasFigures && {
            label: formatMessage(toolMessages.find),
            icon: SearchOutlined,
            onPress: () => setSheet('find'),
          },
          hasFigures && {
            label: formatMessage(toolMessages.selectSeveral),
            icon: GroupOutlined,
            onPress: onSelectSeveral,
          },
          !isEmpty && {
            label: formatMessage(toolMessages.labelFields),
            icon: TagsOutlined,
            onPress: () => setSheet('fields'),
          },
        ]}
      />
      {sheet === 'find' && <FindSheet editor={editor} onClose={closeSheet} />}
      {sheet === 'fields' && (
        <LabelFieldsSheet editor={editor} onClose={closeSheet} />
      )}
    </>
  );
}
