import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateRangeFields } from '../../../components/DateRangeFields';
import { SelectChip } from '../../../components/Select';
import { Sheet } from '../../../components/Sheet';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { findDateRangeError } from '../../../i18n/schemas';
import { getToday } from '../../../lib/dates';
import { formatDateRange } from '../../../lib/format';
import { getDateRange, type Period } from '../../../lib/period';

const PRESET_DAY_COUNTS = [7, 14, 30, 90];

export function PeriodFilter({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'filter' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState(getDateRange(value));
  const rangeError = findDateRangeError(draft.from, draft.to);
  const isPreset = typeof value === 'number';

  const openSheet = (): void => {
    setDraft(getDateRange(value));
    setIsSheetOpen(true);
  };
  const applyDraft = (): void => {
    onChange(draft);
    setIsSheetOpen(false);
  };

  return (
    <>
      <SelectChip<number | 'custom'>
        label={t('range')}
        options={[
          ...PRESET_DAY_COUNTS.map(count => ({
            value: count,
            label: t('days', { count }),
          })),
          { value: 'custom', label: t('custom') },
        ]}
        value={isPreset ? value : 'custom'}
        valueText={isPreset ? undefined : formatDateRange(value.from, value.to)}
        onChange={option =>
          option === 'custom'
            ? runAfterSheetCloses(openSheet)
            : onChange(option)
        }
      />
      <Sheet
        title={t('custom')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('apply')}
            isDisabled={rangeError !== undefined}
            onPress={applyDraft}
          />
        }
      >
        <DateRangeFields
          from={{
            label: t('from'),
            value: draft.from,
            maximumDate: getToday(),
            onChange: from => setDraft({ ...draft, from }),
          }}
          to={{
            label: t('to'),
            value: draft.to,
            maximumDate: getToday(),
            onChange: to => setDraft({ ...draft, to }),
          }}
          error={rangeError}
        />
      </Sheet>
    </>
  );
}
