import {useState} from 'react';
import {useIntl} from 'react-intl';
import {getNumberError} from '../../../components/forms/schemas';
import {TextField} from '../../../components/forms/TextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {SheetButtons} from '../../../components/sheets/SheetButtons';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {messages} from '../messages';
import {getScaleLevel, getScaleValue} from './levelScale';
import type {LevelControl} from './useLevelControl';

interface LevelSheetProps {
  control: LevelControl;
  /** Also called before the level changes. */
  onClose: () => void;
}

export function LevelSheet({
  control: {label, level, scale, onChange},
  onClose,
}: LevelSheetProps) {
  const {formatMessage} = useIntl();
  const [text, setText] = useState(String(getScaleValue(level, scale)));
  const error = getNumberError(text, scale);

  function submitLevel() {
    if (!error) {
      onClose();
      onChange(getScaleLevel(parseDecimal(text)!, scale));
    }
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <SheetButtons
          label={formatMessage(messages.set)}
          isDisabled={Boolean(error)}
          onPress={submitLevel}
          onCancel={onClose}
        />
      }>
      <TextField
        label={formatMessage(messages.level)}
        value={text}
        unit={scale.unit}
        error={error}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitLevel}
      />
    </Sheet>
  );
}
