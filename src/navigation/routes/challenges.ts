import { ChallengeDetailScreen } from '../../screens/challenge/ChallengeDetailScreen';
import { ExclusionsScreen } from '../../screens/challenge/ExclusionsScreen';
import { LeaderboardScreen } from '../../screens/challenge/LeaderboardScreen';
import { QuizScreen } from '../../screens/quiz/QuizScreen';

/** Screens for taking part in challenges. */
export const challengeRoutes = {
  ChallengeDetail: ChallengeDetailScreen,
  Exclusions: ExclusionsScreen,
  Leaderboard: LeaderboardScreen,
  Quiz: QuizScreen,
};
