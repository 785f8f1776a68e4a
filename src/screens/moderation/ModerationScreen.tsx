import dove from '@iconify-icons/fluent-emoji-flat/dove';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentReport } from '../../api/moderation';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/Screen';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import {
  useContentReportsQuery,
  useResolveContentReportMutation,
} from '../../hooks/moderation';
import { getPagedItems } from '../../hooks/pagedQuery';
import { ContentReportCard } from './ContentReportCard';

function RemoveContentSheet({
  report: { id, kind },
  ...sheetProps
}: SheetControlProps & { report: ContentReport }): ReactElement {
  const { t } = useTranslation('moderation');
  const mutation = useResolveContentReportMutation();
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t(`kinds.${kind}.title`)}
      message={t(`kinds.${kind}.message`)}
      confirmLabel={t(`kinds.${kind}.confirm`)}
      isDestructive
      mutation={mutation}
      variables={{ id, action: 'remove' }}
      successMessage={t(`kinds.${kind}.done`)}
    />
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useContentReportsQuery();
  const reports = getPagedItems(query);
  const removal = useSheetTarget<ContentReport>();
  return (
    <ScreenFrame header={<Header title={t('title')} />}>
      <List
        query={query}
        items={reports}
        getKey={report => report.id}
        header={
          reports.length > 0 && (
            <Notice tone="surface" icon={EyeOff} message={t('intro')} />
          )
        }
        renderItem={report => (
          <ContentReportCard
            report={report}
            onRemove={() => removal.open(report)}
          />
        )}
        empty={
          <EmptyState
            illustration={dove}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {removal.render((report, sheet) => (
        <RemoveContentSheet {...sheet} report={report} />
      ))}
    </ScreenFrame>
  );
}
