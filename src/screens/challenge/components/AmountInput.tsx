import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import { formatQuantity, formatShortQuantity } from '../../../i18n/formatters';
import {
  DAILY_LIMITS,
  isDecimalMetric,
  KIND_METRICS,
  type ManualKind,
} from '../../../lib/challengeKinds';
import { formatNumber, formatNumberInput } from '../../../lib/format';
import { parseNumber } from '../../../lib/parseNumber';
import { useTheme } from '../../../themes/ThemeProvider';

const SHORTCUTS: Record<ManualKind, { increment: number; presets: number[] }> =
  {
    steps: { increment: 500, presets: [5000, 7500, 10_000, 12_500] },
    running: { increment: 0.5, presets: [3, 5, 8, 10] },
    cycling: { increment: 1, presets: [5, 10, 20, 40] },
    meditation: { increment: 5, presets: [5, 10, 15, 20] },
    sleep: { increment: 0.5, presets: [6, 7, 8, 9] },
    reading: { increment: 5, presets: [10, 20, 30, 60] },
  };

function getSizeClass({ length }: string): string {
  if (length > 7) {
    return 'text-[26px]';
  }
  return length > 4 ? 'text-[36px]' : 'text-[54px]';
}

interface AmountInputProps {
  kind: ManualKind;
  value: string;
  hasError: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** A large amount that can be typed, stepped or chosen from presets. */
export function AmountInput({
  kind,
  value,
  hasError,
  onChange,
  onSubmit,
}: AmountInputProps): ReactElement {
  const { t } = useTranslation(['logEntry', 'units']);
  const { colors, scheme } = useTheme();
  const metric = KIND_METRICS[kind];
  const allowsDecimals = isDecimalMetric(metric);
  const { increment, presets } = SHORTCUTS[kind];
  const presetCount = useIsNarrowWindow() ? 3 : 4;
  const amount = parseNumber(value, { allowsDecimals }).value ?? 0;
  const unitName = t(`units:name.${metric}`);
  const incrementText = formatQuantity(increment, metric);
  const setAmount = (next: number): void =>
    onChange(
      formatNumberInput(Math.min(Math.max(next, 0), DAILY_LIMITS[kind])),
    );

  return (
    <>
      <View className="flex-row items-center gap-1 px-1 py-2">
        <IconButton
          icon={Minus}
          variant="field"
          label={t('decrease', { amount: incrementText })}
          onPress={() => setAmount(amount - increment)}
        />
        <View className="flex-1 items-center">
          <TextInput
            accessibilityLabel={t('value', { unit: unitName })}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            inputMode={allowsDecimals ? 'decimal' : 'numeric'}
            selectTextOnFocus
            placeholder={formatNumber(0)}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            allowFontScaling={false}
            className={clsx(
              'h-16 w-full p-0 text-center font-rubik-semibold',
              getSizeClass(value),
              hasError ? 'text-danger' : 'text-text',
            )}
          />
          <Text variant="caption">{unitName}</Text>
        </View>
        <IconButton
          icon={Plus}
          variant="field"
          label={t('increase', { amount: incrementText })}
          onPress={() => setAmount(amount + increment)}
        />
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {presets.slice(0, presetCount).map(preset => (
          <Chip
            key={preset}
            variant="field"
            label={formatShortQuantity(preset, metric)}
            onPress={() => setAmount(preset)}
          />
        ))}
      </View>
    </>
  );
}
