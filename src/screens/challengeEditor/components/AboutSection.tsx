import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/TextField';
import { useChallengeForm } from '../form/useChallengeForm';

export function AboutSection({
  isTitleOnly = false,
}: {
  isTitleOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  return (
    <Card title={t('about.title')}>
      <FormTextField
        control={control}
        name="title"
        label={t('about.titleLabel')}
        autoCapitalize="words"
      />
      {!isTitleOnly && (
        <>
          <FormTextField
            control={control}
            name="description"
            label={t('about.description')}
            multiline
          />
          <FormTextField
            control={control}
            name="prize"
            label={t('about.prize')}
            placeholder={t('about.prizePlaceholder')}
            icon={Gift}
          />
        </>
      )}
    </Card>
  );
}
