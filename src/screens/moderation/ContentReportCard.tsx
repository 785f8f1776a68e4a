import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import performingArts from '@iconify-icons/fluent-emoji-flat/performing-arts';
import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import type { ContentReport } from '../../api/moderation';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IllustrationTile } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useResolveContentReportMutation } from '../../hooks/moderation';
import { toCountOptions } from '../../i18n/countOptions';
import { formatDate } from '../../lib/format';

const KIND_ILLUSTRATIONS = {
  alias: performingArts,
  team: triangularFlag,
  challenge: trophy,
  quizQuestion: lightBulb,
  announcement: megaphone,
};

export function ContentReportCard({
  report,
  onRemove,
}: {
  report: ContentReport;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const mutation = useResolveContentReportMutation();
  const { id, kind, text } = report;
  const removeLabel = t(`kinds.${kind}.action`);

  const dismissReport = (): void =>
    mutation.mutate(
      { id, action: 'dismiss' },
      { onSuccess: () => showToast(t('kept')) },
    );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IllustrationTile source={KIND_ILLUSTRATIONS[kind]} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="subheading" role="heading">
              {t(`kinds.${kind}.name`)}
            </Text>
            <Badge
              tone="warning"
              label={t('reportCount', toCountOptions(report.reportCount))}
            />
          </View>
          <Text variant="caption">
            {t('firstReported', { date: formatDate(report.firstReportedAt) })}
          </Text>
        </View>
      </View>
      <View className="my-1 border-l-[3px] border-track py-1 pl-3">
        <Text>{text}</Text>
      </View>
      {mutation.error && (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('keep')}
          accessibilityLabel={t('actionLabel', { action: t('keep'), text })}
          variant="secondary"
          size="small"
          isLoading={mutation.isPending}
          onPress={dismissReport}
          className="flex-1"
        />
        <Button
          label={removeLabel}
          accessibilityLabel={t('actionLabel', { action: removeLabel, text })}
          variant="danger"
          size="small"
          onPress={onRemove}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
