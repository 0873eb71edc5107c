import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {FieldRow} from '../../../components/forms/Field';
import {describeWarnings} from '../../../components/patch/patchText';
import {formatAddress, parseAddress} from '../../../domain/patch/address';
import type {PatchEntry} from '../../../domain/patch/records';
import type {SymbolElement} from '../../../domain/plot/elements';
import {setSymbolText} from '../../../domain/plot/patchLinks';
import {setFirstAddress} from '../../../domain/plot/patchSymbols';
import {
  getSymbolFacts,
  type FixtureTextField,
} from '../../../domain/plot/symbolFacts';
import {useAppSelector} from '../../../store/hooks';
import {selectPatch} from '../../../store/patch/selectors';
import type {EditorProps} from '../Editor';
import {CommitField} from './fields';
import {inspectorMessages} from './messages';

export interface SymbolProps extends EditorProps {
  symbol: SymbolElement;
}

/** Edits the patch entry or device of a linked symbol, and otherwise the symbol itself. */
export function SymbolTextField({
  editor,
  symbol,
  field,
}: SymbolProps & {field: FixtureTextField}) {
  const {formatMessage} = useIntl();
  return (
    <CommitField
      label={formatMessage(inspectorMessages[field])}
      inputMode={field === 'fixtureNumber' ? 'numeric' : 'text'}
      value={getSymbolFacts(symbol, editor.context)[field]}
      onCommit={text =>
        editor.commit((plot, context) =>
          setSymbolText(plot, {symbol, field, text}, context),
        )
      }
    />
  );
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
        text.trim() === '' || parseAddress(text)
          ? undefined
          : formatMessage(inspectorMessages.addressMalformed)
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

export function FixtureFields(props: SymbolProps) {
  const {entry} = getSymbolFacts(props.symbol, props.editor.context);
  return (
    <>
      <FieldRow>
        <SymbolTextField {...props} field="fixtureNumber" />
        {entry && <AddressField editor={props.editor} entry={entry} />}
      </FieldRow>
      {entry && <PatchWarnings entry={entry} />}
      <FieldRow>
        <SymbolTextField {...props} field="unitNumber" />
        <SymbolTextField {...props} field="color" />
        <SymbolTextField {...props} field="circuit" />
      </FieldRow>
    </>
  );
}
