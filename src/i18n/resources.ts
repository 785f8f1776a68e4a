import errors from './locales/en/errors.json';

/** The English text, by namespace. */
export const resources = {
  errors,
};
