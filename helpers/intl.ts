import mapValues from 'lodash-es/mapValues';
import {createIntl, createIntlCache, type MessageDescriptor} from 'react-intl';

const LOCALE = 'en-GB';

export const intl = createIntl(
  {locale: LOCALE, defaultLocale: LOCALE},
  createIntlCache(),
);

/** Turns ICU texts into descriptors whose ids start with scope. */
export function defineScopedMessages<Key extends string>(
  scope: string,
  texts: Record<Key, string>,
): Record<Key, MessageDescriptor> {
  return mapValues(texts, (defaultMessage, key) => ({
    id: `${scope}.${key}`,
    defaultMessage,
  }));
}
