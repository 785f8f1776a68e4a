import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  REPORT_FORMATS,
  REPORT_GROUPINGS,
  type ReportFormValues,
} from '../reportSchema';

export function LayoutFields({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactElement {
  const { t } = useTranslation('reports');
  const format = useController({ control, name: 'format' });
  const groupBy = useController({ control, name: 'groupBy' });
  return (
    <>
      <Field
        label={t('format.title')}
        hint={t(`formatHints.${format.field.value}`)}
        error={format.fieldState.error?.message}
      >
        <SegmentedControl
          label={t('format.title')}
          options={REPORT_FORMATS.map(value => ({
            value,
            label: t(`format.${value}`),
          }))}
          value={format.field.value}
          onChange={format.field.onChange}
        />
      </Field>
      <Field
        label={t('groupBy.title')}
        error={groupBy.fieldState.error?.message}
      >
        <SegmentedControl
          label={t('groupBy.title')}
          options={REPORT_GROUPINGS.map(value => ({
            value,
            label: t(`groupBy.${value}`),
          }))}
          value={groupBy.field.value}
          onChange={groupBy.field.onChange}
        />
      </Field>
    </>
  );
}
