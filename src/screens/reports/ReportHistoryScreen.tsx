import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import cardIndexDividers from '@iconify-icons/fluent-emoji-flat/card-index-dividers';
import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Report } from '../../api/reports';
import { PressableCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IllustrationTile } from '../../components/Illustration';
import { List } from '../../components/List';
import { ScreenFrame } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { getPagedItems } from '../../hooks/pagedQuery';
import { useReportsQuery, useShareReportMutation } from '../../hooks/reports';
import { formatMoment } from '../../i18n/formatters';
import { formatDateRange } from '../../lib/format';
import { useTheme } from '../../themes/ThemeProvider';
import { getShareErrorMessage } from './getShareErrorMessage';

const FORMAT_ILLUSTRATIONS = { pdf: barChart, csv: clipboard };

function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const mutation = useShareReportMutation();
  const name = t(`history.name.${report.groupBy}`, {
    format: t(`format.${report.format}`),
  });
  const period = formatDateRange(report.from, report.to);

  const shareReport = (): void => {
    if (!mutation.isPending) {
      mutation.mutate(report, {
        onError: error => showToast(getShareErrorMessage(error), 'error'),
      });
    }
  };

  return (
    <PressableCard
      label={t('history.share', { name, period })}
      onPress={shareReport}
      className="flex-row items-center"
    >
      <IllustrationTile
        source={FORMAT_ILLUSTRATIONS[report.format]}
        size={56}
      />
      <View className="flex-1">
        <Text variant="subheading">{name}</Text>
        <Text variant="caption">{period}</Text>
        <Text variant="footnote">
          {t('history.created', { moment: formatMoment(report.createdAt) })}
        </Text>
      </View>
      {mutation.isPending ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={Share} color="primary" />
      )}
    </PressableCard>
  );
}

export function ReportHistoryScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const query = useReportsQuery();
  const reports = getPagedItems(query);
  return (
    <ScreenFrame header={<Header title={t('history.title')} />}>
      <List
        query={query}
        items={reports}
        getKey={report => report.id}
        renderItem={report => <ReportCard report={report} />}
        empty={
          <EmptyState
            illustration={cardIndexDividers}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('history.empty.action'),
              onPress: navigation.goBack,
            }}
          />
        }
        footer={
          reports.length > 0 && (
            <Text variant="caption" color="text" className="text-center">
              {t('history.retention')}
            </Text>
          )
        }
      />
    </ScreenFrame>
  );
}
