import {useState} from 'react';
import {useIntl} from 'react-intl';
import {
  appendKey,
  deleteLastKey,
  getChannelKeys,
  getMaxTypedLevel,
  parseKeypadLine,
  type KeypadLine,
  type KeypadOperator,
} from '../../../domain/console/keypad';
import {
  listSettableAddresses,
  setRawValues,
} from '../../../domain/console/rawActions';
import {getAbsoluteAddress} from '../../../domain/patch/address';
import {selectLevelUnit} from '../../../store/console/selectors';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import type {Workspace} from '../useWorkspace';

export type Key =
  number | KeypadOperator | 'out' | 'clear' | 'backspace' | 'enter';

interface KeypadState {
  line: KeypadLine;
  /** Set once the line has been entered. */
  feedback?: {text: string; isError: boolean};
}

export function useKeypad({engine, rig, rawAddress: {universe}}: Workspace) {
  const {formatMessage} = useIntl();
  const unit = useAppSelector(selectLevelUnit);
  const max = getMaxTypedLevel(unit);
  const [state, setState] = useState<KeypadState>({line: []});

  function enterLine(line: KeypadLine): KeypadState {
    const result = parseKeypadLine(line, unit);
    if ('error' in result) {
      return {
        line,
        feedback: {
          text: formatMessage(messages[result.error], {max}),
          isError: true,
        },
      };
    }
    const addresses = result.addresses.map(address =>
      getAbsoluteAddress({universe, address}),
    );
    engine.apply(setRawValues(addresses, result.value));
    const count = listSettableAddresses(rig, addresses, result.value).length;
    const text = formatMessage(messages.keypadResult, {
      count,
      skippedCount: addresses.length - count,
    });
    return {line, feedback: {text, isError: false}};
  }

  function processKey(key: Key): KeypadState {
    const channels = getChannelKeys(state.line);
    // After a command, a digit starts a new line and an operator reuses its channels.
    const isFinished = state.feedback?.isError === false;
    switch (key) {
      case 'clear':
        return {line: []};
      case 'backspace':
        return {line: deleteLastKey(state.line)};
      case 'enter':
        return enterLine(state.line);
      case 'full':
        return enterLine([...channels, 'full']);
      case 'out':
        return enterLine([...channels, 'at', 0]);
      default: {
        const finishedLine = typeof key === 'number' ? [] : channels;
        return {line: appendKey(isFinished ? finishedLine : state.line, key)};
      }
    }
  }

  return {
    line: state.line,
    feedback: state.feedback ?? {
      text: formatMessage(messages.keypadHint, {max}),
      isError: false,
    },
    pressKey: (key: Key) => setState(processKey(key)),
  };
}
