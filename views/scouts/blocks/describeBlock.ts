import {formatTimeOfDay} from '../../../domain/scout/dates';
import type {ScoutBlock} from '../../../domain/scout/records';
import {getBlockTitle} from '../../../domain/scout/text/excerpt';
import {intl} from '../../../helpers/intl';
import {messages} from './messages';

/** Returns the start of a block's text, or else its kind and time. */
export function describeBlock(block: ScoutBlock): string {
  return (
    getBlockTitle(block) ||
    `${intl.formatMessage(messages[block.kind])} ${formatTimeOfDay(block.createdAt)}`
  );
}
