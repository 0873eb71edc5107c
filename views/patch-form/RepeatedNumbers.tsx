import {useIntl} from 'react-intl';
import {Text} from '../../components/Text';
import {findRepeatedNumbers} from '../../domain/patch/draftPatch';
import type {Patch} from '../../domain/patch/Patch';
import type {PatchEntry} from '../../domain/patch/records';
import {messages} from './messages';

/** A note and not an error, because several units can share one channel. */
export function RepeatedNumbers({
  storedPatch,
  drafts,
}: {
  storedPatch: Patch;
  drafts: readonly PatchEntry[];
}) {
  const {formatMessage} = useIntl();
  const numbers = findRepeatedNumbers(storedPatch, drafts);
  return (
    numbers.length > 0 && (
      <Text variant="caption" color="warning">
        {formatMessage(messages.repeatedNumbers, {
          count: numbers.length,
          first: numbers[0],
        })}
      </Text>
    )
  );
}
