import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import CheckSquareOutlined from '@ant-design/icons-svg/es/asn/CheckSquareOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import UnorderedListOutlined from '@ant-design/icons-svg/es/asn/UnorderedListOutlined';
import {useIntl} from 'react-intl';
import {ToolBar, type ToolBarItem} from '../../../components/ToolBar';
import {getStyleAt, toggleStyleAt} from '../../../domain/scout/text/editing';
import {commonMessages} from '../../../helpers/messages';
import {useObservable} from '../../../helpers/useObservable';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {setBlockBody} from '../../../store/scouts/blockThunks';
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
  const dispatch = useAppDispatch();
  const block = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', blockId),
  );
  const cursorIndex = useObservable(host.cursorIndex);

  function listStyleItems(body: string): ToolBarItem[] {
    return STYLE_ICONS.map(([style, icon]) => ({
      label: formatMessage(messages[style]),
      icon,
      isSelected: getStyleAt(body, cursorIndex) === style,
      onPress() {
        const nextBody = toggleStyleAt(body, cursorIndex, style);
        dispatch(setBlockBody(blockId, nextBody));
        host.cursorIndex.setValue(cursorIndex + nextBody.length - body.length);
      },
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
