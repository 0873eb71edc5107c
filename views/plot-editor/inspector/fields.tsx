import round from 'lodash-es/round';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  getNumberError,
  type NumberRule,
} from '../../../components/forms/schemas';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/forms/TextField';
import {
  getLengthError,
  LENGTH_INPUT_PROPS,
} from '../../../components/plot/lengthRule';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {formatLength, parseLength} from '../../../domain/units/length';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';

type BaseProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

interface CommitFieldProps extends BaseProps {
  value: string;
  getError?: (text: string) => string | undefined;
  onCommit: (text: string) => void;
}

/** Saves valid text when it loses focus or goes away, so that a typed value is one undo step. */
export function CommitField({
  value,
  getError,
  onCommit,
  ...props
}: CommitFieldProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function commitDraft() {
    const draftError = draft === null ? undefined : getError?.(draft);
    setError(draftError);
    if (draft !== null && !draftError) {
      setDraft(null);
      if (draft.trim() !== value) {
        onCommit(draft.trim());
      }
    }
  }

  const commitOnUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <TextField
      selectTextOnFocus={!props.multiline}
      {...props}
      value={draft ?? value}
      error={error}
      onChangeText={text => {
        setDraft(text);
        setError(undefined);
      }}
      onBlur={commitDraft}
    />
  );
}

interface QuantityProps extends BaseProps {
  onCommit: (value: number) => void;
  /** Makes the field optional. */
  onClear?: () => void;
}

export function LengthField({
  meters,
  minMeters,
  onCommit,
  onClear,
  ...props
}: QuantityProps & {meters: number | undefined; minMeters?: number}) {
  const unit = useAppSelector(selectSettings).lengthUnit;
  return (
    <CommitField
      {...LENGTH_INPUT_PROPS}
      {...props}
      value={meters === undefined ? '' : formatLength(meters, unit)}
      getError={text =>
        getLengthError(text, {unit, minMeters, isOptional: Boolean(onClear)})
      }
      onCommit={text =>
        text === '' ? onClear?.() : onCommit(parseLength(text, unit)!)
      }
    />
  );
}

interface NumberFieldProps
  extends QuantityProps, Omit<NumberRule, 'isOptional'> {
  value: number | undefined;
  /** The stored value of one shown unit. */
  unitValue?: number;
}

export function NumberField({
  value,
  unitValue = 1,
  min,
  max,
  isInteger,
  onCommit,
  onClear,
  ...props
}: NumberFieldProps) {
  return (
    <CommitField
      inputMode="decimal"
      {...props}
      value={value === undefined ? '' : String(round(value / unitValue, 2))}
      getError={text =>
        getNumberError(text, {
          min,
          max,
          isInteger,
          isOptional: Boolean(onClear),
        })
      }
      onCommit={text =>
        text === '' ? onClear?.() : onCommit(parseDecimal(text)! * unitValue)
      }
    />
  );
}
