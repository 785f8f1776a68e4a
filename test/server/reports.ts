import dayjs from 'dayjs';
import type { Report } from '../../src/api/reports';
import { getRelativeDate } from './challengeFixtures';
import { Collection } from './Collection';
import type { Router } from './Router';

export function registerReportRoutes(router: Router): Collection<Report> {
  const reports = new Collection<Report>('report', () => ({
    metrics: ['participationRate'],
    from: getRelativeDate(-6),
    to: getRelativeDate(0),
    groupBy: 'team',
    format: 'pdf',
    byteCount: 2048,
    fileName: 'report.pdf',
    fileUrl: 'https://tallywell.example/reports/report/file',
    createdAt: dayjs().toISOString(),
    expiresAt: dayjs().add(7, 'day').toISOString(),
  }));
  router.route('get', '/reports', () => reports.toPage());
  router.route('post', '/reports', ({ body }) =>
    reports.add({ ...body, fileName: `report.${body.format}` }),
  );
  return reports;
}
