/** Everything about one challenge starts with `challenge(id)`, so that it is invalidated together. */
export const queryKeys = {
  me: ['me'],
  achievements: ['achievements'],
  connections: ['connections'],
  inbox: ['inbox'],
  /** A setting of the phone, not of the server. */
  device: (name: string) => ['device', name],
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
  days: (id: string) => ['challenges', id, 'days'],
  feed: (id: string) => ['challenges', id, 'feed'],
  results: (id: string) => ['challenges', id, 'results'],
  quiz: (id: string) => ['challenges', id, 'quiz'],
  analyticsChallenges: ['analytics', 'challenges'],
  analytics: (filter: object) => ['analytics', filter],
} as const;
