import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SummaryCard } from '../../components/SummaryCard';
import type { Mutation } from '../../hooks/invalidatingMutation';
import {
  useCreateReportMutation,
  useShareReportMutation,
} from '../../hooks/reports';
import { useServerForm } from '../../hooks/useServerForm';
import { getDateRange } from '../../lib/period';
import { LayoutFields } from './components/LayoutFields';
import { MetricsCard } from './components/MetricsCard';
import { PeriodCard } from './components/PeriodCard';
import { getShareErrorMessage } from './getShareErrorMessage';
import {
  REPORT_METRICS,
  reportSchema,
  type ReportFormValues,
} from './reportSchema';

const DEFAULT_DAY_COUNT = 30;

/** The outcome of sharing the last report, with a way to share it again. */
function ShareStatus({
  mutation,
}: {
  mutation: Mutation<Report>;
}): ReactElement | null {
  const { t } = useTranslation(['reports', 'components']);
  if (mutation.isIdle || mutation.isPending) {
    return null;
  }
  const onPress = (): void => mutation.mutate(mutation.variables);
  return mutation.isError ? (
    <Notice
      tone="danger"
      message={getShareErrorMessage(mutation.error)}
      action={{ label: t('components:retry'), onPress }}
    />
  ) : (
    <Notice
      tone="success"
      icon={Check}
      message={t('ready')}
      action={{ label: t('shareAgain'), onPress }}
    />
  );
}

export function ReportBuilderScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const createMutation = useCreateReportMutation();
  const shareMutation = useShareReportMutation();
  const { control, isSubmitting, submit } = useServerForm<ReportFormValues>({
    schema: reportSchema,
    defaultValues: {
      ...getDateRange(DEFAULT_DAY_COUNT),
      metrics: [...REPORT_METRICS],
      groupBy: 'team',
      format: 'pdf',
    },
    onSubmit: async values => {
      shareMutation.reset();
      shareMutation.mutate(await createMutation.mutateAsync(values));
    },
  });
  return (
    <Screen
      header={
        <Header
          title={t('title')}
          actions={
            <IconButton
              icon={History}
              label={t('history.title')}
              onPress={() => navigation.navigate('ReportHistory')}
            />
          }
        />
      }
      footer={
        <>
          <FormError control={control} />
          <ShareStatus mutation={shareMutation} />
          <Button
            label={t('generate')}
            isLoading={isSubmitting || shareMutation.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <SummaryCard
        illustration={barChart}
        title={t('intro.title')}
        message={t('intro.message')}
      >
        <LayoutFields control={control} />
      </SummaryCard>
      <PeriodCard control={control} />
      <MetricsCard control={control} />
    </Screen>
  );
}
