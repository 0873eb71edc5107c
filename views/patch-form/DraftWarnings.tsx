import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {describeWarning} from '../../components/patch/patchText';
import {Text} from '../../components/Text';
import {formatAddress, type DmxAddress} from '../../domain/patch/address';
import {getShortName} from '../../domain/patch/PatchFixture';
import type {PatchWarning} from '../../domain/patch/warnings';
import {messages} from './messages';
import type {DraftPatch} from './useDraftPatch';

const MAX_LINE_COUNT = 3;

interface DraftWarningsProps<Address> {
  draftPatch: DraftPatch;
  /** Called only when there is a warning. */
  findSuggestion: () => Address[] | null;
  onAcceptSuggestion: (addresses: Address[]) => void;
}

/** One banner for overflows and one for overlaps, with the nearest address that fits. */
export function DraftWarnings<Address extends DmxAddress>({
  draftPatch: {patch, drafts},
  findSuggestion,
  onAcceptSuggestion,
}: DraftWarningsProps<Address>) {
  const {formatMessage} = useIntl();
  const warnings = drafts.flatMap(
    ({id}) => patch.warningsByEntryId.get(id) ?? [],
  );
  if (warnings.length === 0) {
    return null;
  }

  function describeLine(warning: PatchWarning): string {
    const text = describeWarning(warning, patch);
    const name = getShortName(patch.fixturesById.get(warning.entryId)!);
    return drafts.length > 1
      ? formatMessage(messages.warningLine, {name, warning: text})
      : text;
  }

  function describeKind(kind: PatchWarning['kind']): string {
    const kindWarnings = warnings.filter(warning => warning.kind === kind);
    const lines = kindWarnings.slice(0, MAX_LINE_COUNT).map(describeLine);
    if (kindWarnings.length > MAX_LINE_COUNT) {
      lines.push(
        formatMessage(messages.moreLines, {
          count: kindWarnings.length - MAX_LINE_COUNT,
        }),
      );
    }
    return lines.join('\n');
  }

  const kinds = (['overflow', 'overlap'] as const).filter(kind =>
    warnings.some(warning => warning.kind === kind),
  );
  const suggestion = findSuggestion();
  const action = suggestion && {
    label: formatMessage(messages.useAddress, {
      address: suggestion.map(formatAddress).join(', '),
    }),
    onPress: () => onAcceptSuggestion(suggestion),
  };
  return (
    <>
      {kinds.map(kind => (
        <Banner
          key={kind}
          tone="warning"
          title={formatMessage(messages[`${kind}Title`])}
          message={describeKind(kind)}
          action={action && kind === kinds.at(-1) ? action : undefined}
        />
      ))}
      <Text variant="caption" color="textMuted">
        {formatMessage(messages.saveAnyway)}
      </Text>
    </>
  );
}
