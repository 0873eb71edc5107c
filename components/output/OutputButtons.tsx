import {useState} from 'react';
import {useIntl} from 'react-intl';
import {toggleBlackout} from '../../domain/console/fixtureActions';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {useServices} from '../../services/useServices';
import {BottomBar} from '../BottomBar';
import {Button} from '../Button';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {messages} from './messages';
import {useEngineValue} from './useEngineValue';

/** Blackout acts at once, because it toggles back. Release cannot be undone, so it asks. */
export function OutputButtons({live: {engine, release}}: {live: LiveConsole}) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const isBlackout = useEngineValue(engine, ({state}) => state.isBlackout);
  const [isConfirmingRelease, setIsConfirmingRelease] = useState(false);
  return (
    <>
      <BottomBar>
        <Button
          label={formatMessage(messages.release)}
          onPress={() => setIsConfirmingRelease(true)}
        />
        <Button
          variant={isBlackout ? 'primary' : 'danger'}
          label={formatMessage(
            isBlackout ? messages.endBlackout : messages.blackout,
          )}
          onPress={() => {
            engine.apply(toggleBlackout);
            haptics.play('warning');
          }}
        />
      </BottomBar>
      {isConfirmingRelease && (
        <ConfirmSheet
          isDestructive
          title={formatMessage(messages.releaseTitle)}
          message={formatMessage(messages.releaseMessage)}
          confirmLabel={formatMessage(messages.release)}
          onConfirm={release}
          onClose={() => setIsConfirmingRelease(false)}
        />
      )}
    </>
  );
}
