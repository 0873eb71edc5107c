import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import type {SymbolElement} from '../../../domain/plot/elements';
import {normalizeAngle} from '../../../domain/plot/geometry/point';
import {getSymbolFacts} from '../../../domain/plot/symbolFacts';
import {WEIGHT_UNITS} from '../../../domain/units/weight';
import type {EditorProps} from '../Editor';
import {NumberField} from './fields';
import {inspectorMessages} from './messages';

// These fields set one value on every given symbol.

interface SymbolsProps extends EditorProps {
  symbols: SymbolElement[];
}

/** Undefined when the values differ. */
export function getSharedValue<Value>(values: Value[]): Value | undefined {
  return values.every(value => value === values[0]) ? values[0] : undefined;
}

export function RotationField({editor, symbols}: SymbolsProps) {
  const {formatMessage} = useIntl();
  return (
    <NumberField
      label={formatMessage(inspectorMessages.rotation)}
      placeholder={formatMessage(inspectorMessages.mixed)}
      unit="°"
      min={-360}
      max={360}
      value={getSharedValue(
        symbols.map(symbol => Math.round(symbol.rotationDeg) % 360),
      )}
      onCommit={angleDeg =>
        editor.edit(plot =>
          updateElements(plot, symbols, {
            rotationDeg: normalizeAngle(angleDeg),
          }),
        )
      }
    />
  );
}

export function LoadFields({editor, symbols}: SymbolsProps) {
  const {formatMessage} = useIntl();
  const weightUnit = WEIGHT_UNITS[editor.context.lengthUnit];

  function getFieldProps(field: 'weightKg' | 'powerWatts') {
    const value = getSharedValue(
      symbols.map(symbol => getSymbolFacts(symbol, editor.context)[field]),
    );
    const isInherited =
      typeof value === 'number' &&
      symbols.every(symbol => symbol[field] === undefined);
    const setValue = (nextValue?: number) =>
      editor.edit(plot => updateElements(plot, symbols, {[field]: nextValue}));
    return {
      value: value ?? undefined,
      placeholder: formatMessage(
        value === undefined
          ? inspectorMessages.mixed
          : inspectorMessages.unknown,
      ),
      hint: isInherited
        ? formatMessage(inspectorMessages.fromFixtureType)
        : undefined,
      min: 0,
      onCommit: setValue,
      onClear: setValue,
    };
  }

  return (
    <FieldRow>
      <NumberField
        {...getFieldProps('weightKg')}
        label={formatMessage(inspectorMessages.weight)}
        unit={weightUnit.symbol}
        unitValue={weightUnit.kilograms}
        max={10_000}
      />
      <NumberField
        {...getFieldProps('powerWatts')}
        label={formatMessage(inspectorMessages.power)}
        unit="W"
        max={1_000_000}
        isInteger
      />
    </FieldRow>
  );
}
