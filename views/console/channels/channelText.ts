import type {PatchedChannel} from '../../../domain/console/Rig';
import {getAttributeLabel} from '../../../domain/fixtures/attributes';
import {intl} from '../../../helpers/intl';
import {messages} from '../messages';

/** Returns "Pan" for a channel's first slot, and "Pan fine" for the others. */
export function describeSlot(
  {parameter, slotIndexes}: PatchedChannel,
  address: number,
): string {
  const attribute = getAttributeLabel(parameter.name);
  return slotIndexes[0] === address - 1
    ? attribute
    : intl.formatMessage(messages.fineAttribute, {attribute});
}
