import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {createAddressSchema} from '../../../components/forms/addressSchema';
import {FieldRow} from '../../../components/forms/Field';
import {messages as formMessages} from '../../../components/forms/messages';
import {describeWarnings} from '../../../components/patch/patchText';
import {formatAddress, parseAddress} from '../../../domain/patch/address';
import type {PatchEntry} from '../../../domain/patch/records';
import type {SymbolElement} from '../../../domain/plot/elements';
import {setFirstAddress} from '../../../domain/plot/patchSymbols';
import {getSymbolProperties} from '../../../domain/plot/symbolProperties';
import {useAppSelector} from '../../../store/hooks';
import {selectPatch} from '../../../store/patch/selectors';
import type {EditorProps} from '../Editor';
import {CommitField} from './fields';
import {inspectorMessages} from './messages';
import {SymbolTextField} from './sharedSymbolFields';

export interface SymbolProps extends EditorProps {
  symbol: SymbolElement;
}

function AddressField({editor, entry}: EditorProps & {entry: PatchEntry}) {
  const {formatMessage} = useIntl();
  return (
    <CommitField
      label={formatMessage(inspectorMessages.address)}
      placeholder={formatMessage(inspectorMessages.unpatched)}
      inputMode="decimal"
      value={
        entry.addresses.length > 0 ? formatAddress(entry.addresses[0]) : ''
      }
      getError={text =>
        createAddressSchema({isOptional: true}).isValidSync(text)
          ? undefined
          : formatMessage(formMessages.addressInvalid)
      }
      onCommit={text =>
        editor.commit((_plot, context) => ({
          patchEntries: [setFirstAddress(entry, parseAddress(text), context)],
        }))
      }
    />
  );
}

function PatchWarnings({entry}: {entry: PatchEntry}) {
  const warnings = describeWarnings(
    useAppSelector(state => selectPatch(state, entry.showId)),
    entry.id,
  );
  return warnings ? <Banner tone="warning" message={warnings} /> : null;
}

export function FixtureFields({editor, symbol}: SymbolProps) {
  const {entry} = getSymbolProperties(symbol, editor.context);
  const textProps = {editor, symbols: [symbol]};
  return (
    <>
      <FieldRow>
        <SymbolTextField {...textProps} field="fixtureNumber" />
        {entry && <AddressField editor={editor} entry={entry} />}
      </FieldRow>
      {entry && <PatchWarnings entry={entry} />}
      <FieldRow>
        <SymbolTextField {...textProps} field="unitNumber" />
        <SymbolTextField {...textProps} field="color" />
        <SymbolTextField {...textProps} field="circuit" />
      </FieldRow>
    </>
  );
}
