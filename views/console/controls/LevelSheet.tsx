import {useState} from 'react';
import {useIntl} from 'react-intl';
import {getNumberError} from '../../../components/forms/schemas';
import {TextField} from '../../../components/forms/TextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {SheetButtons} from '../../../components/sheets/SheetButtons';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {messages} from '../messages';
import {getScaleLevel, getScaleValue, type LevelScale} from './levelScale';

interface LevelSheetProps {
  title: string;
  /** 0..1 */
  level: number;
  scale: LevelScale;
  onSubmit: (level: number) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

export function LevelSheet({
  title,
  level,
  scale,
  onSubmit,
  onClose,
}: LevelSheetProps) {
  const {formatMessage} = useIntl();
  const [text, setText] = useState(String(getScaleValue(level, scale)));
  const error = getNumberError(text, scale);

  function submitLevel() {
    if (!error) {
      onClose();
      onSubmit(getScaleLevel(parseDecimal(text)!, scale));
    }
  }

  return (
    <Sheet
      title={title}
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
