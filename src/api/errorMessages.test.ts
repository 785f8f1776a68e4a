import { ApiError } from './ApiError';
import { getErrorMessage } from './errorMessages';

test.each([
  ['no response', new ApiError(null), /Can’t reach Tallywell/],
  [
    'a server error',
    new ApiError(500, { code: 'internal', detail: 'Stack' }),
    /having trouble/,
  ],
  ['a proxy’s refusal', new ApiError(404), /having trouble/],
  [
    'a refusal',
    new ApiError(409, { code: 'taken', detail: 'Taken.' }),
    /^Taken\.$/,
  ],
  [
    'an invalid field',
    new ApiError(422, { code: 'invalid', errors: { alias: 'Too short.' } }),
    /^Too short\.$/,
  ],
  ['a programming error', new TypeError('x is undefined'), /went wrong/],
])('describes %s', (_name, error, expected) => {
  expect(getErrorMessage(error)).toMatch(expected);
});
