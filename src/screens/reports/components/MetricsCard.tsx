import Footprints from 'lucide-react-native/icons/footprints';
import Medal from 'lucide-react-native/icons/medal';
import Percent from 'lucide-react-native/icons/percent';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { ChoiceRow } from '../../../components/Row';
import { REPORT_METRICS, type ReportFormValues } from '../reportSchema';

const METRIC_ICONS = {
  participationRate: Percent,
  activeMembers: Users,
  totals: Footprints,
  topMembers: Medal,
};

export function MetricsCard({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { field, fieldState } = useController({ control, name: 'metrics' });
  return (
    <Card title={t('metrics.title')}>
      {fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
      <View>
        {REPORT_METRICS.map(metric => {
          const isSelected = field.value.includes(metric);
          return (
            <ChoiceRow
              key={metric}
              role="checkbox"
              icon={METRIC_ICONS[metric]}
              title={t(`metrics.${metric}`)}
              subtitle={t(`metricHints.${metric}`)}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? field.value.filter(other => other !== metric)
                    : [...field.value, metric],
                )
              }
            />
          );
        })}
      </View>
    </Card>
  );
}
