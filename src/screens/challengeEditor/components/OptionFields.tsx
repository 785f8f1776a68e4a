import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { getOptionLetter } from '../../../lib/optionLetter';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../form/challengeSchema';
import { useChallengeForm } from '../form/useChallengeForm';

interface CorrectOptionRadioProps {
  letter: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function CorrectOptionRadio({
  letter,
  label,
  isSelected,
  onPress,
}: CorrectOptionRadioProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'mt-1 h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        isSelected ? 'bg-success' : 'bg-field',
      )}
    >
      {isSelected ? (
        <Icon icon={Check} color="surface" />
      ) : (
        <Text variant="compact" color="textMuted">
          {letter}
        </Text>
      )}
    </Pressable>
  );
}

export function OptionFields({
  questionIndex,
}: {
  questionIndex: number;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const name = `questions.${questionIndex}` as const;
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${name}.options`,
  });
  const { field: correctIndex, fieldState } = useController({
    control,
    name: `${name}.correctIndex`,
  });
  const number = questionIndex + 1;

  const removeOption = (index: number): void => {
    remove(index);
    if (correctIndex.value !== null && correctIndex.value >= index) {
      correctIndex.onChange(
        correctIndex.value === index ? null : correctIndex.value - 1,
      );
    }
  };

  return (
    <View className="gap-2">
      {fields.map((option, index) => {
        const letter = getOptionLetter(index);
        return (
          <View key={option.id} className="flex-row items-start gap-2">
            <CorrectOptionRadio
              letter={letter}
              label={t('quiz.markCorrect', { number, letter })}
              isSelected={correctIndex.value === index}
              onPress={() => correctIndex.onChange(index)}
            />
            <FormTextField
              control={control}
              name={`${name}.options.${index}.text`}
              label={t('quiz.option', { number, letter })}
              placeholder={t('quiz.optionPlaceholder', { letter })}
              isLabelHidden
              className="flex-1"
            />
            {fields.length > MIN_OPTION_COUNT && (
              <View className="-mx-2 mt-1">
                <IconButton
                  icon={X}
                  label={t('quiz.removeOption', { number, letter })}
                  variant="plain"
                  color="textMuted"
                  onPress={() => removeOption(index)}
                />
              </View>
            )}
          </View>
        );
      })}
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        correctIndex.value === null && (
          <Text variant="caption">{t('quiz.correctHint')}</Text>
        )
      )}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label={t('quiz.addOption')}
          accessibilityLabel={t('quiz.addOptionTo', { number })}
          icon={Plus}
          variant="text"
          size="small"
          onPress={() => append({ text: '' })}
          className="self-start"
        />
      )}
    </View>
  );
}
