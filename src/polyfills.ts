// Hermes has neither crypto.getRandomValues (uuid) nor Intl.PluralRules (i18next).
import 'react-native-get-random-values';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
