import type { ContentReport } from '../../src/api/moderation';
import { Collection } from './Collection';
import type { Router } from './Router';

export function registerModerationRoutes(
  router: Router,
): Collection<ContentReport> {
  const reports = new Collection<ContentReport>('content', () => ({
    kind: 'alias',
    text: 'RudeOtter',
    reportCount: 1,
    firstReportedAt: new Date().toISOString(),
  }));
  router.route('get', '/content-reports', () => reports.toPage());
  router.route('post', '/content-reports/{id}/resolve', ({ path }) =>
    reports.remove(path.id),
  );
  return reports;
}
