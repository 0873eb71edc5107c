import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {PickerField} from '../../../components/forms/SelectField';
import {MAX_LENGTH_METERS} from '../../../components/plot/lengthRule';
import {attachSymbol} from '../../../domain/plot/edits/attachments';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {getSymbolSizeMeters} from '../../../domain/plot/elementGeometry';
import type {SymbolElement} from '../../../domain/plot/elements';
import {findAttachedRun} from '../../../domain/plot/plotIndex';
import {getSymbolName} from '../../../domain/plot/symbolFacts';
import {
  getSymbolDefinition,
  isPowerSource,
} from '../../../domain/plot/symbols/catalog';
import type {SymbolTemplate} from '../../../domain/plot/symbols/SymbolTemplate';
import {PaletteSheet} from '../palette/PaletteSheet';
import {LengthField} from './fields';
import {
  FixtureFields,
  SymbolTextField,
  type SymbolProps,
} from './FixtureFields';
import {inspectorMessages} from './messages';
import {LoadFields, RotationField} from './sharedSymbolFields';
import {SupplyFields} from './SupplyFields';

export function SymbolFields({editor, symbol}: SymbolProps) {
  const {formatMessage} = useIntl();
  const [isChoosingSymbol, setIsChoosingSymbol] = useState(false);
  const {metersPerUnit} = editor.scene;
  const {isFixture, ports} = getSymbolDefinition(symbol.symbolId);
  const run = findAttachedRun(editor.plot, symbol);
  const size = getSymbolSizeMeters(symbol);
  const change = (changes: Partial<SymbolElement>) =>
    editor.edit(plot => updateElements(plot, [symbol], changes));

  function applyTemplate({
    symbolId,
    widthMeters,
    lengthMeters,
    fixture,
  }: SymbolTemplate) {
    change({
      symbolId,
      widthMeters,
      lengthMeters,
      fixture: symbol.patchEntryId
        ? undefined
        : {...symbol.fixture, ...fixture},
    });
  }

  return (
    <>
      <SymbolTextField editor={editor} symbol={symbol} field="label" />
      {isFixture && <FixtureFields editor={editor} symbol={symbol} />}
      {isPowerSource(symbol.symbolId) && (
        <SupplyFields editor={editor} symbol={symbol} />
      )}
      {!run && (
        <FieldRow>
          <LengthField
            label={formatMessage(inspectorMessages.x)}
            minMeters={-MAX_LENGTH_METERS}
            meters={symbol.x * metersPerUnit}
            onCommit={meters => change({x: meters / metersPerUnit})}
          />
          <LengthField
            label={formatMessage(inspectorMessages.y)}
            minMeters={-MAX_LENGTH_METERS}
            meters={-symbol.y * metersPerUnit}
            onCommit={meters => change({y: -meters / metersPerUnit})}
          />
        </FieldRow>
      )}
      <FieldRow>
        {run && (
          <LengthField
            label={formatMessage(inspectorMessages.along)}
            minMeters={0}
            meters={(symbol.runOffsetUnits ?? 0) * metersPerUnit}
            onCommit={meters =>
              change(attachSymbol(symbol, run, meters / metersPerUnit))
            }
          />
        )}
        <RotationField editor={editor} symbols={[symbol]} />
      </FieldRow>
      {ports.length > 0 && !isPowerSource(symbol.symbolId) && (
        <LoadFields editor={editor} symbols={[symbol]} />
      )}
      <FieldRow>
        <LengthField
          label={formatMessage(inspectorMessages.width)}
          meters={size.width}
          onCommit={widthMeters => change({widthMeters})}
        />
        <LengthField
          label={formatMessage(inspectorMessages.length)}
          meters={size.height}
          onCommit={lengthMeters => change({lengthMeters})}
        />
      </FieldRow>
      <PickerField
        label={formatMessage(inspectorMessages.drawnAs)}
        text={getSymbolName(symbol.symbolId, editor.context)}
        onPress={() => setIsChoosingSymbol(true)}
      />
      {isChoosingSymbol && (
        <PaletteSheet
          editor={editor}
          onPick={applyTemplate}
          onClose={() => setIsChoosingSymbol(false)}
        />
      )}
    </>
  );
}
