// Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
import './intlPolyfills';
import './cacheLocaleLookups';
