import clsx from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DateDialog } from '../../../components/DateDialog';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import {
  addDays,
  getToday,
  listDates,
  toLocalDate,
  type IsoDate,
} from '../../../lib/dates';
import { formatDate, formatNumber } from '../../../lib/format';

const TILE_CLASSES =
  'min-h-14 flex-1 items-center justify-center rounded-field active:opacity-70';

interface DateStripProps {
  /** The dates that can be chosen, in ascending order. */
  dates: IsoDate[];
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** The latest dates as tiles, and a calendar for earlier ones. */
export function DateStrip({
  dates,
  value,
  onChange,
}: DateStripProps): ReactElement {
  const { t } = useTranslation('logEntry');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const tileCount = useIsNarrowWindow() ? 4 : 5;
  const latestDate = dates.at(-1) ?? value;
  const lastTileDate =
    value > addDays(latestDate, -tileCount) ? latestDate : value;
  return (
    <View className="flex-row gap-1.5">
      {listDates(addDays(lastTileDate, 1 - tileCount), lastTileDate).map(
        date => {
          const isSelected = date === value;
          const isDisabled = !dates.includes(date);
          return (
            <Pressable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'long')}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(date)}
              className={clsx(
                TILE_CLASSES,
                isSelected ? 'bg-primary' : 'bg-field',
                isDisabled && 'opacity-40',
              )}
            >
              <Text
                variant="micro"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
              >
                {date === getToday()
                  ? t('today')
                  : formatDate(date, 'weekdayShort')}
              </Text>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {formatNumber(toLocalDate(date).getDate())}
              </Text>
            </Pressable>
          );
        },
      )}
      <Pressable
        role="button"
        aria-label={t('otherDate')}
        onPress={() => setIsCalendarOpen(true)}
        className={clsx(TILE_CLASSES, 'bg-field')}
      >
        <Icon icon={Calendar} />
      </Pressable>
      <DateDialog
        label={t('date')}
        value={value}
        minimumDate={dates[0]}
        maximumDate={latestDate}
        onChange={onChange}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
}
