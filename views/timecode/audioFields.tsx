import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {SIGNED_KEYBOARD} from '../../components/forms/readNumberField';
import {TextField} from '../../components/forms/TextField';
import {messages} from './messages';
import {useSession, useSessionValue} from './sessionContext';
import {useTimecodeFields} from './useTimecodeFields';

// These fields act on the running session. While one is invalid, its last valid value stays in force.

export function LevelField() {
  const {formatMessage} = useIntl();
  const session = useSession();
  const {inputs, changeInputs, level} = useTimecodeFields();
  const [isEditing, setIsEditing] = useState(false);
  const isOutputOpen = useSessionValue(snapshot => snapshot.isOutputOpen);
  // Typing -18 passes through -1, which must not reach a live output.
  const appliedLevel = isEditing && isOutputOpen ? null : level.value;
  useEffect(() => {
    if (appliedLevel !== null) {
      session.setLevelDbfs(appliedLevel);
    }
  }, [appliedLevel, session]);
  return (
    <TextField
      label={formatMessage(messages.level)}
      hint={formatMessage(messages.levelHint)}
      unit="dB"
      keyboardType={SIGNED_KEYBOARD}
      value={inputs.levelText}
      error={level.error}
      onChangeText={levelText => changeInputs({levelText})}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
    />
  );
}

export function OffsetField() {
  const {formatMessage} = useIntl();
  const session = useSession();
  const {inputs, changeInputs, offset} = useTimecodeFields();
  const [isEditing, setIsEditing] = useState(false);
  const appliedOffset = isEditing ? null : offset.value;
  useEffect(() => {
    if (appliedOffset !== null) {
      session.setOffsetMs(appliedOffset);
    }
  }, [appliedOffset, session]);
  // Only a jam has an offset.
  useEffect(() => () => session.setOffsetMs(0), [session]);
  return (
    <TextField
      label={formatMessage(messages.offset)}
      hint={formatMessage(messages.offsetHint)}
      unit="ms"
      keyboardType={SIGNED_KEYBOARD}
      value={inputs.offsetText}
      error={offset.error}
      onChangeText={offsetText => changeInputs({offsetText})}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
    />
  );
}
