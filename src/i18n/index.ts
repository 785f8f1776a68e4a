import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  ns: Object.keys(resources),
  resources: { en: resources },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
