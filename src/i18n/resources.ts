import account from './locales/en/account.json';
import auth from './locales/en/auth.json';
import components from './locales/en/components.json';
import errors from './locales/en/errors.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import plan from './locales/en/plan.json';
import profile from './locales/en/profile.json';
import sync from './locales/en/sync.json';
import together from './locales/en/together.json';
import units from './locales/en/units.json';
import validation from './locales/en/validation.json';

/** The English text, by namespace. */
export const resources = {
  account,
  auth,
  components,
  errors,
  notifications,
  onboarding,
  plan,
  profile,
  sync,
  together,
  units,
  validation,
};
