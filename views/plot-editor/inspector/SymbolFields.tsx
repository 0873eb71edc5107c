import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {attachSymbol} from '../../../domain/plot/edits/attachments';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {getSymbolSizeMeters} from '../../../domain/plot/elementGeometry';
import type {SymbolElement} from '../../../domain/plot/elements';
import {findAttachedRun} from '../../../domain/plot/plotIndex';
import {
  getSymbolDefinition,
  isPowerSource,
} from '../../../domain/plot/symbols/catalog';
import {LengthField} from './fields';
import {FixtureFields, type SymbolProps} from './FixtureFields';
import {inspectorMessages} from './messages';
import {PositionFields} from './PositionFields';
import {
  SymbolLoadFields,
  RotationField,
  SymbolTextField,
  TemplateField,
} from './sharedSymbolFields';
import {SupplyFields} from './SupplyFields';

export function SymbolFields({editor, symbol}: SymbolProps) {
  const {formatMessage} = useIntl();
  const {metersPerUnit} = editor.scene;
  const {isFixture, ports} = getSymbolDefinition(symbol.symbolId);
  const run = findAttachedRun(editor.plot, symbol);
  const size = getSymbolSizeMeters(symbol);
  const applyChanges = (changes: Partial<SymbolElement>) =>
    editor.edit(plot => updateElements(plot, [symbol], changes));

  return (
    <>
      <SymbolTextField editor={editor} symbols={[symbol]} field="label" />
      {isFixture && <FixtureFields editor={editor} symbol={symbol} />}
      {isPowerSource(symbol.symbolId) && (
        <SupplyFields editor={editor} symbol={symbol} />
      )}
      {!run && <PositionFields editor={editor} element={symbol} />}
      <FieldRow>
        {run && (
          <LengthField
            label={formatMessage(inspectorMessages.along)}
            minMeters={0}
            meters={(symbol.runOffsetUnits ?? 0) * metersPerUnit}
            onCommit={meters =>
              applyChanges(attachSymbol(symbol, run, meters / metersPerUnit))
            }
          />
        )}
        <RotationField editor={editor} symbols={[symbol]} />
      </FieldRow>
      {ports.length > 0 && !isPowerSource(symbol.symbolId) && (
        <SymbolLoadFields editor={editor} symbols={[symbol]} />
      )}
      <FieldRow>
        <LengthField
          label={formatMessage(inspectorMessages.width)}
          meters={size.width}
          onCommit={widthMeters => applyChanges({widthMeters})}
        />
        <LengthField
          label={formatMessage(inspectorMessages.length)}
          meters={size.height}
          onCommit={lengthMeters => applyChanges({lengthMeters})}
        />
      </FieldRow>
      <TemplateField editor={editor} symbols={[symbol]} />
    </>
  );
}
