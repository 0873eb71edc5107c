import {intl} from '../../helpers/intl';
import {messages} from './messages';

const MAX_NAME_COUNT = 4;

/** Returns text such as "101, 102, 103, 104 and 12 more". */
export function formatNames(allNames: readonly (string | number)[]): string {
  const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
  const count = allNames.length - MAX_NAME_COUNT;
  return count > 0
    ? intl.formatMessage(messages.moreNames, {names, count})
    : names;
}
