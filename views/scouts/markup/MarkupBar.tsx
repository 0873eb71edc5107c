import ArrowRightOutlined from '@ant-design/icons-svg/es/asn/ArrowRightOutlined';
import DragOutlined from '@ant-design/icons-svg/es/asn/DragOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import {useIntl} from 'react-intl';
import type {IconDefinition} from '../../../components/icons/iconShape';
import {ToolBar, type ToolBarItem} from '../../../components/ToolBar';
import type {MarkupTool} from '../../../domain/scout/markup/tools';
import {commonMessages} from '../../../helpers/messages';
import {InkPicker} from './InkPicker';
import {messages} from './messages';
import type {MarkupSession} from './useMarkupSession';

const ERASER_ICON: IconDefinition = {
  name: 'eraser',
  theme: 'outlined',
  icon: {
    tag: 'svg',
    attrs: {viewBox: '0 0 24 24', 'fill-rule': 'evenodd'},
    children: [
      {
        tag: 'path',
        attrs: {
          d: 'M14 1.5 22.5 10l-9.7 9.7H21v1.8H7L.5 15zm0 2.6L8.3 9.8l5.9 5.9 5.7-5.7zM7 11.1 3.1 15l4.7 4.7h2.4l2.7-2.7z',
        },
      },
    ],
  },
};

const TOOL_ICONS: [MarkupTool['kind'], IconDefinition][] = [
  ['pen', EditOutlined],
  ['highlighter', HighlightOutlined],
  ['arrow', ArrowRightOutlined],
  ['eraser', ERASER_ICON],
];

export function MarkupBar({session}: {session: MarkupSession}) {
  const {formatMessage} = useIntl();
  const items: ToolBarItem[] = [
    {
      label: formatMessage(messages.scroll),
      icon: DragOutlined,
      isSelected: session.isScrolling,
      onPress: session.startScrolling,
    },
    ...TOOL_ICONS.map(([kind, icon]) => ({
      label: formatMessage(messages[kind]),
      icon,
      isSelected: !session.isScrolling && session.tool.kind === kind,
      onPress: () => session.changeTool({kind}),
    })),
    {
      label: formatMessage(commonMessages.undo),
      icon: UndoOutlined,
      isDisabled: !session.canUndo,
      onPress: session.undoEdit,
    },
  ];
  return (
    <ToolBar items={items}>
      <InkPicker tool={session.tool} onChange={session.changeTool} />
    </ToolBar>
  );
}
