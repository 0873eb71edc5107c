import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {getAdjacentAddress} from '../../domain/dip/dipSwitches';
import {messages} from './messages';

interface AddressStepperProps {
  /** Null while the field is invalid. */
  address: number | null;
  footprint: number | null;
  onChange: (address: number) => void;
}

/** Steps along a row of identical fixtures. */
export function AddressStepper({
  address,
  footprint,
  onChange,
}: AddressStepperProps) {
  const {formatMessage} = useIntl();
  const canStep = address !== null && footprint !== null;
  const previous = canStep ? getAdjacentAddress(address, footprint, -1) : null;
  const next = canStep ? getAdjacentAddress(address, footprint, 1) : null;
  const noNextMessage = canStep ? messages.universeFull : messages.next;
  return (
    <BottomBar>
      <Button
        label={formatMessage(
          previous === null ? messages.previous : messages.previousAddress,
          {address: previous},
        )}
        isDisabled={previous === null}
        onPress={() => previous !== null && onChange(previous)}
      />
      <Button
        variant="primary"
        label={formatMessage(
          next === null ? noNextMessage : messages.nextAddress,
          {address: next},
        )}
        isDisabled={next === null}
        onPress={() => next !== null && onChange(next)}
      />
    </BottomBar>
  );
}
