import { parseAppLink } from './appLinks';

test.each([
  ['tallywell://sign-in/a-B_9', { kind: 'sign-in', value: 'a-B_9' }],
  [
    'https://example.com/invite/K7PM4XQD/',
    { kind: 'invite', value: 'K7PM4XQD' },
  ],
  [
    'https://example.com/challenge/7?from=mail',
    { kind: 'challenge', value: '7' },
  ],
])('%s is an app link', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

test.each([
  'tallywell://example.com/strava?code=1',
  'https://example.com/invite/',
  'https://example.com/invite/K7PM4XQD/more',
])('%s is not an app link', url => {
  expect(parseAppLink(url)).toBeNull();
});
