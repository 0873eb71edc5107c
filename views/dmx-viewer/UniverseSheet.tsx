import {useIntl} from 'react-intl';
import {Sheet} from '../../components/sheets/Sheet';
import type {NetworkUniverse} from '../../domain/network/universes';
import {ActiveUniverseList} from './ActiveUniverseList';
import {messages} from './messages';
import {UniverseForm} from './UniverseForm';

interface UniverseSheetProps {
  target: NetworkUniverse;
  onChoose: (target: NetworkUniverse) => void;
  onClose: () => void;
}

export function UniverseSheet({target, onChoose, onClose}: UniverseSheetProps) {
  const {formatMessage} = useIntl();

  function chooseUniverse(chosen: NetworkUniverse) {
    onClose();
    onChoose(chosen);
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(messages.chooseUniverse)}
      onClose={onClose}>
      <ActiveUniverseList
        target={target}
        header={<UniverseForm target={target} onSubmit={chooseUniverse} />}
        onChoose={chooseUniverse}
      />
    </Sheet>
  );
}
