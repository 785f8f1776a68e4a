import account from './locales/en/account.json';
import analytics from './locales/en/analytics.json';
import auth from './locales/en/auth.json';
import browse from './locales/en/browse.json';
import challenge from './locales/en/challenge.json';
import community from './locales/en/community.json';
import components from './locales/en/components.json';
import consent from './locales/en/consent.json';
import editor from './locales/en/editor.json';
import errors from './locales/en/errors.json';
import home from './locales/en/home.json';
import invitations from './locales/en/invitations.json';
import invites from './locales/en/invites.json';
import leaderboard from './locales/en/leaderboard.json';
import logEntry from './locales/en/logEntry.json';
import moderation from './locales/en/moderation.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import organization from './locales/en/organization.json';
import plan from './locales/en/plan.json';
import prizes from './locales/en/prizes.json';
import profile from './locales/en/profile.json';
import quiz from './locales/en/quiz.json';
import reports from './locales/en/reports.json';
import sync from './locales/en/sync.json';
import templates from './locales/en/templates.json';
import units from './locales/en/units.json';
import validation from './locales/en/validation.json';

/** The English text, by namespace. */
export const resources = {
  account,
  analytics,
  auth,
  browse,
  challenge,
  community,
  components,
  consent,
  editor,
  errors,
  home,
  invitations,
  invites,
  leaderboard,
  logEntry,
  moderation,
  notifications,
  onboarding,
  organization,
  plan,
  prizes,
  profile,
  quiz,
  reports,
  sync,
  templates,
  units,
  validation,
};
