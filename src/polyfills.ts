// Hermes has neither crypto.getRandomValues (uuid) nor Intl.PluralRules (i18next).
import 'react-native-get-random-values';
import 'intl-pluralrules';
