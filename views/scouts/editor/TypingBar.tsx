import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import CheckSquareOutlined from '@ant-design/icons-svg/es/asn/CheckSquareOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import UnorderedListOutlined from '@ant-design/icons-svg/es/asn/UnorderedListOutlined';
import {useIntl} from 'react-intl';
import {ToolBar, type ToolBarItem} from '../../../components/ToolBar';
import {getStyleAt, toggleStyle} from '../../../domain/scout/text/editing';
import {commonMessages} from '../../../helpers/messages';
import {useObservable} from '../../../helpers/useObservable';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import type {BlockHost} from '../blocks/BlockHost';
import {messages} from './messages';

const STYLE_ICONS = [
  ['heading', FontSizeOutlined],
  ['bullet', UnorderedListOutlined],
  ['unchecked', CheckSquareOutlined],
] as const;

/** Sits above the keyboard, and formats the line at the cursor. */
export function TypingBar({blockId, host}: {blockId: string; host: BlockHost}) {
  const {formatMessage} = useIntl();
  const block = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', blockId),
  );
  const cursorIndex = useObservable(host.cursor).index;

  function listStyleItems(body: string): ToolBarItem[] {
    return STYLE_ICONS.map(([style, icon]) => ({
      label: formatMessage(messages[style]),
      icon,
      isSelected: getStyleAt(body, cursorIndex) === style,
      onPress: () =>
        host.applyEdit(blockId, toggleStyle({body, cursorIndex}, style)),
    }));
  }

  return (
    <ToolBar
      items={[
        ...(block?.kind === 'text' ? listStyleItems(block.body) : []),
        {
          label: formatMessage(commonMessages.done),
          icon: CheckOutlined,
          onPress: host.stopTyping,
        },
      ]}
    />
  );
}
