import { z } from 'zod';
import { i18n } from '../../i18n';

export const PASSWORD_LENGTH = { min: 8, max: 128 };

export const emailSchema = z
  .string()
  .trim()
  .min(1, i18n.t('auth:fields.emailRequired'))
  // The server applies the full rules; this catches typing errors before a request.
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('auth:fields.emailInvalid'));

export const currentPasswordSchema = z
  .string()
  .min(1, i18n.t('auth:fields.passwordRequired'));

/** Unlike other text, a password is not trimmed: its spaces count. */
export const newPasswordSchema = z.string().refine(
  password => {
    const { length } = Array.from(password);
    return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
  },
  i18n.t('validation:length', PASSWORD_LENGTH),
);
