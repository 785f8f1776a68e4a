import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/runtime';
import { formatNumber } from '../../../lib/format';

/** Explains how to allow access to the health store in the system's settings. */
export function AccessHelp(): ReactElement {
  const { t } = useTranslation('sync', {
    keyPrefix: 'connections.healthStore',
  });
  const { healthSource } = useServices();
  const steps = t(`helpSteps.${healthSource.storeName}`, {
    returnObjects: true,
  });

  return (
    <View className="gap-2.5 rounded-field bg-field p-3.5">
      <Text weight="medium" role="heading">
        {t('helpTitle')}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-2.5">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
            <Text variant="micro" weight="medium" color="primary">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text variant="caption" color="text" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
      <Button
        label={t('openSettings')}
        size="small"
        onPress={() => healthSource.openSettings()}
        className="mt-1"
      />
    </View>
  );
}
