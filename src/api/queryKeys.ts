/** Everything about one challenge starts with `challenge(id)`, so that it is invalidated together. */
export const queryKeys = {
  home: ['home'],
  challengeLists: ['challengeLists'],
  challengeList: (filter: object) => ['challengeLists', filter],
  challenges: ['challenges'],
  challenge: (id: string) => ['challenges', id],
  leaderboard: (id: string) => ['challenges', id, 'leaderboard'],
  individualStandings: (id: string) => [
    'challenges',
    id,
    'leaderboard',
    'individuals',
  ],
  teamStandings: (id: string) => ['challenges', id, 'leaderboard', 'teams'],
  exclusions: (id: string) => ['challenges', id, 'exclusions'],
  quiz: (id: string) => ['challenges', id, 'quiz'],
  analytics: (filter: object) => ['analytics', filter],
} as const;
