import components from './locales/en/components.json';
import errors from './locales/en/errors.json';
import notifications from './locales/en/notifications.json';
import sync from './locales/en/sync.json';
import together from './locales/en/together.json';
import units from './locales/en/units.json';

/** The English text, by namespace. */
export const resources = {
  components,
  errors,
  notifications,
  sync,
  together,
  units,
};
