import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {PickerField} from '../../../components/forms/SelectField';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import type {SymbolElement} from '../../../domain/plot/elements';
import {normalizeAngle} from '../../../domain/plot/geometry/point';
import {applyTemplate, setSymbolText} from '../../../domain/plot/patchLinks';
import {
  getSymbolProperties,
  getSymbolName,
  type FixtureTextField,
} from '../../../domain/plot/symbolProperties';
import {WEIGHT_UNITS} from '../../../domain/units/weight';
import type {EditorProps} from '../Editor';
import {PaletteSheet} from '../palette/PaletteSheet';
import {CommitField, NumberField} from './fields';
import {inspectorMessages} from './messages';

// These fields set one value on every given symbol.

interface SymbolsProps extends EditorProps {
  symbols: SymbolElement[];
}

/** Undefined when the values differ. */
export function getSharedValue<Value>(values: Value[]): Value | undefined {
  return values.every(value => value === values[0]) ? values[0] : undefined;
}

/** Edits the patch entry or device of a linked symbol, and otherwise the symbol itself. */
export function SymbolTextField({
  editor,
  symbols,
  field,
}: SymbolsProps & {field: FixtureTextField}) {
  const {formatMessage} = useIntl();
  const value = getSharedValue(
    symbols.map(symbol => getSymbolProperties(symbol, editor.context)[field]),
  );
  const elementIds = symbols.map(({id}) => id);
  return (
    <CommitField
      label={formatMessage(inspectorMessages[field])}
      placeholder={
        value === undefined ? formatMessage(inspectorMessages.mixed) : undefined
      }
      inputMode={field === 'fixtureNumber' ? 'numeric' : 'text'}
      value={value ?? ''}
      onCommit={text =>
        editor.commit((plot, context) =>
          setSymbolText(plot, {elementIds, field, text}, context),
        )
      }
    />
  );
}

export function TemplateField({editor, symbols}: SymbolsProps) {
  const {formatMessage} = useIntl();
  const [isChoosing, setIsChoosing] = useState(false);
  const symbolId = getSharedValue(symbols.map(symbol => symbol.symbolId));
  const elementIds = symbols.map(({id}) => id);
  return (
    <>
      <PickerField
        label={formatMessage(inspectorMessages.drawnAs)}
        placeholder={formatMessage(inspectorMessages.mixed)}
        text={symbolId && getSymbolName(symbolId, editor.context)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PaletteSheet
          editor={editor}
          onPick={template =>
            editor.edit(plot => applyTemplate(plot, elementIds, template))
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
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

export function SymbolLoadFields({editor, symbols}: SymbolsProps) {
  const {formatMessage} = useIntl();
  const weightUnit = WEIGHT_UNITS[editor.context.lengthUnit];

  function getFieldProps(field: 'weightKg' | 'powerWatts') {
    const value = getSharedValue(
      symbols.map(symbol => getSymbolProperties(symbol, editor.context)[field]),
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
