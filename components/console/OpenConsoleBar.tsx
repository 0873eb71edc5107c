import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import type {ScreenProps} from '../../services/screens';
import {BottomBar} from '../BottomBar';
import {Button} from '../Button';
import {lookMessages} from './messages';

export function OpenConsoleBar(props: ScreenProps['Console']) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <BottomBar>
      <Button
        variant="primary"
        icon={ControlOutlined}
        label={formatMessage(lookMessages.openConsole)}
        onPress={() => openScreen('Console', props)}
      />
    </BottomBar>
  );
}
