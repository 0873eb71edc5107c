import {useIntl} from 'react-intl';
import type {ActiveUniverse} from '../../domain/network/survey/activeUniverses';
import type {NetworkUniverse} from '../../domain/network/universes';
import {StatusDot} from '../Badge';
import {Row} from '../Row';
import {networkMessages} from './messages';
import {useDescribeUniverse} from './networkText';

interface ActiveUniverseRowProps {
  activeUniverse: ActiveUniverse;
  isSelected?: boolean;
  onChoose: (target: NetworkUniverse) => void;
}

export function ActiveUniverseRow({
  activeUniverse: {protocol, universe, hasLevels, senderTitles},
  isSelected,
  onChoose,
}: ActiveUniverseRowProps) {
  const {formatMessage} = useIntl();
  const describeUniverse = useDescribeUniverse();
  const senders = senderTitles.join(', ');
  return (
    <Row
      leading={<StatusDot color={hasLevels ? 'success' : 'textMuted'} />}
      title={describeUniverse({protocol, universe})}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={
        hasLevels
          ? senders
          : formatMessage(networkMessages.announcedBy, {senders})
      }
      isSelected={isSelected}
      hasChevron
      onPress={() => onChoose({protocol, universe})}
    />
  );
}
