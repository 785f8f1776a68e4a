import components from './locales/en/components.json';
import errors from './locales/en/errors.json';
import units from './locales/en/units.json';

/** The English text, by namespace. */
export const resources = {
  components,
  errors,
  units,
};
