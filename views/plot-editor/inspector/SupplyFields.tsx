import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {FieldRow} from '../../../components/forms/Field';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import type {PowerSupply} from '../../../domain/plot/elements';
import {getPowerLoad, isOverloaded} from '../../../domain/plot/loads';
import {formatPowerLoad} from '../../../domain/plot/loadText';
import {NumberField} from './fields';
import type {SymbolProps} from './FixtureFields';
import {createOptions, inspectorMessages} from './messages';

function PowerBanner({editor, symbol}: SymbolProps) {
  const {formatMessage} = useIntl();
  const load = getPowerLoad(editor.plot, symbol, editor.context);
  const {breakerAmps, isThreePhase = false} = symbol.supply ?? {};
  if (load.consumerCount === 0) {
    return (
      <Banner tone="data" message={formatMessage(inspectorMessages.noLoads)} />
    );
  }
  const sentences = [
    load.amps === null && formatMessage(inspectorMessages.needsVolts),
    load.breakerFraction !== null &&
      formatMessage(
        isOverloaded(load)
          ? inspectorMessages.overload
          : inspectorMessages.breakerLoad,
        {fraction: load.breakerFraction, amps: breakerAmps},
      ),
    formatMessage(inspectorMessages.powerLoad, {
      count: load.consumerCount,
      isThreePhase,
    }),
  ];
  return (
    <Banner
      tone={isOverloaded(load) ? 'warning' : 'data'}
      title={formatPowerLoad(load)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function SupplyFields({editor, symbol}: SymbolProps) {
  const {formatMessage} = useIntl();
  const {supply = {}} = symbol;
  const applyChanges = (changes: PowerSupply) =>
    editor.edit(plot =>
      updateElements(plot, [symbol], {supply: {...supply, ...changes}}),
    );
  const getFieldProps = (field: 'volts' | 'breakerAmps') => ({
    value: supply[field],
    placeholder: formatMessage(inspectorMessages.notSet),
    min: 1,
    onCommit: (value: number) => applyChanges({[field]: value}),
    onClear: () => applyChanges({[field]: undefined}),
  });
  return (
    <>
      <FieldRow>
        <NumberField
          {...getFieldProps('volts')}
          label={formatMessage(inspectorMessages.volts)}
          unit="V"
          max={1000}
        />
        <NumberField
          {...getFieldProps('breakerAmps')}
          label={formatMessage(inspectorMessages.breaker)}
          unit="A"
          max={5000}
          isInteger
        />
      </FieldRow>
      <SegmentedControl
        label={formatMessage(inspectorMessages.phases)}
        options={createOptions(['singlePhase', 'threePhase'])}
        value={supply.isThreePhase ? 'threePhase' : 'singlePhase'}
        onChange={phases =>
          applyChanges({isThreePhase: phases === 'threePhase'})
        }
      />
      <PowerBanner editor={editor} symbol={symbol} />
    </>
  );
}
