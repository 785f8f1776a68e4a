import { registerAccountRoutes } from './accounts';
import { registerAchievementRoutes } from './achievements';
import { registerAdministrationRoutes } from './administration';
import { registerAnalyticsRoutes } from './analytics';
import { registerChallengeEditingRoutes } from './challengeEditing';
import { registerChallengeRoutes } from './challenges';
import { registerEntryRoutes } from './entries';
import { registerFeedRoutes } from './feed';
import { registerHomeRoute } from './home';
import { registerLeaderboardRoutes } from './leaderboards';
import { registerMembershipRoutes } from './membership';
import { registerNotificationRoutes } from './notifications';
import { registerQuizRoutes } from './quizzes';
import { Router } from './Router';
import { registerSyncRoutes } from './sync';

/** A small in-memory version of the API, with one account. */
export class ApiServer extends Router {
  readonly accounts = registerAccountRoutes(this);
  readonly administration = registerAdministrationRoutes(this, this.accounts);
  readonly challenges = registerChallengeRoutes(this, this.accounts);
  readonly analytics = registerAnalyticsRoutes(this, this.challenges);
  readonly entries = registerEntryRoutes(this, this.challenges);
  readonly home = registerHomeRoute(this, this.challenges, this.entries);
  readonly quiz = registerQuizRoutes(this, this.challenges);
  readonly standings = registerLeaderboardRoutes(this);
  readonly feed = registerFeedRoutes(this);
  readonly notifications = registerNotificationRoutes(this, this.accounts);
  readonly sync = registerSyncRoutes(this);

  constructor() {
    super();
    registerAchievementRoutes(this);
    registerChallengeEditingRoutes(this, this.challenges);
    registerMembershipRoutes(this, this.accounts);
  }
}
