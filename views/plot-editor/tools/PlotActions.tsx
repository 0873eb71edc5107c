import GroupOutlined from '@ant-design/icons-svg/es/asn/GroupOutlined';
import InboxOutlined from '@ant-design/icons-svg/es/asn/InboxOutlined';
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
  return (
    <>
      {isWide && <Hint text={formatMessage(toolMessages.selectHint)} />}
      <PanelChips
        chips={[
          canPaste && {
            label: formatMessage(inspectorMessages.paste),
            icon: SnippetsOutlined,
            onPress: pasteElements,
          },
          count > 0 && {
            label: formatMessage(toolMessages.unplaced, {count}),
            icon: InboxOutlined,
            onPress: guard(() => editor.setToolName('symbol')),
          },
          {
            label: formatMessage(toolMessages.selectSeveral),
            icon: GroupOutlined,
            onPress: onSelectSeveral,
          },
          editor.scene.figures.length > 0 && {
            label: formatMessage(toolMessages.find),
            icon: SearchOutlined,
            onPress: () => setSheet('find'),
          },
          {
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
