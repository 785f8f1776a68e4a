import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/Select';
import { useTimeZonesQuery } from '../../../hooks/organizationAdmin';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export function TimeZoneField(props: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('organization');
  const { data: timeZones = [] } = useTimeZonesQuery();
  // A phone can report an older name for its zone, which the list omits.
  const names = timeZones.includes(props.value)
    ? timeZones
    : [props.value, ...timeZones];
  return (
    <SelectField
      {...props}
      label={t('settings.timeZone')}
      hint={t('settings.timeZoneHint')}
      options={names.map(name => ({
        value: name,
        label: name.replace(/_/g, ' '),
      }))}
    />
  );
}
