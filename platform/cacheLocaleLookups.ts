import memoize from 'lodash-es/memoize';

// react-intl makes this call for each new message. Hermes on Android answers
// it by matching against every ICU locale, which takes milliseconds each time.
Intl.NumberFormat.supportedLocalesOf = memoize(
  Intl.NumberFormat.supportedLocalesOf,
  (...parameters) => JSON.stringify(parameters),
);
