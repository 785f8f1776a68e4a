import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, type SelectOption } from '../../../components/Select';
import { useTimeZonesQuery } from '../../../hooks/organizationAdmin';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

/** Splits an IANA name: `America/New_York` has the label "New York" and the description "America". */
function toOption(timeZone: string): SelectOption<string> {
  const parts = timeZone.replace(/_/g, ' ').split('/');
  return {
    value: timeZone,
    label: parts[parts.length - 1] ?? timeZone,
    description: parts.length > 1 ? parts.slice(0, -1).join(', ') : undefined,
  };
}

export function TimeZoneField(props: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('organization');
  const { data: timeZones = [] } = useTimeZonesQuery();
  // `value` comes first. A phone can report a deprecated name, which `timeZones` omits.
  const names = [
    props.value,
    ...timeZones.filter(name => name !== props.value),
  ];
  return (
    <SelectField
      {...props}
      label={t('settings.timeZone')}
      hint={t('settings.timeZoneHint')}
      options={names.map(toOption)}
    />
  );
}
