import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportSubject } from '../../api/contentReports';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useReportContentMutation } from '../../hooks/contentReports';

/** Reports an alias or a text to the organization's HR admins. */
export function ReportSheet({
  subject,
  ...sheet
}: SheetControlProps & { subject: ReportSubject }): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'report' });
  const report = useReportContentMutation();
  return (
    <MutationConfirmSheet
      {...sheet}
      onClose={() => {
        sheet.onClose();
        report.reset();
      }}
      title={t(`title.${subject.kind}`)}
      message={t('message')}
      confirmLabel={t('confirm')}
      successMessage={t('sent')}
      mutation={report}
      variables={subject}
    />
  );
}
