// Hermes has no crypto.getRandomValues, Intl.Locale or Intl.PluralRules.
// Each Intl polyfill needs the ones above it.
import 'react-native-get-random-values';
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
