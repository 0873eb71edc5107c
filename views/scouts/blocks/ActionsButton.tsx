import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import {useIntl} from 'react-intl';
import {IconButton} from '../../../components/IconButton';
import type {ColorName} from '../../../helpers/tokens';
import type {BlockProps} from './BlockHost';
import {describeBlock} from './describeBlock';
import {messages} from './messages';

export function ActionsButton({
  block,
  host,
  color,
}: Pick<BlockProps, 'block' | 'host'> & {color: ColorName}) {
  const {formatMessage} = useIntl();
  return (
    <IconButton
      icon={MoreOutlined}
      color={color}
      label={formatMessage(messages.actions, {name: describeBlock(block)})}
      onPress={() => host.openActions(block.id)}
    />
  );
}
