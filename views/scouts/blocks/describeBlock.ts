import truncate from 'lodash-es/truncate';
import {formatClockTime} from '../../../domain/scout/dates';
import type {ScoutBlock} from '../../../domain/scout/records';
import {getPlainText} from '../../../domain/scout/text/lines';
import {intl} from '../../../helpers/intl';
import {messages} from './messages';

const MAX_NAME_LENGTH = 60;

/** Returns the start of a block's text, or else its kind and time. */
export function describeBlock(block: ScoutBlock): string {
  return (
    truncate(getPlainText(block), {
      length: MAX_NAME_LENGTH,
      omission: '…',
      separator: ' ',
    }) ||
    `${intl.formatMessage(messages[block.kind])} ${formatClockTime(block.createdAt)}`
  );
}
