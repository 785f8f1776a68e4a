import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useChallengeForm } from '../form/useChallengeForm';
import { OptionFields } from './OptionFields';

interface QuestionCardProps {
  index: number;
  questionCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function QuestionCard({
  index,
  questionCount,
  onMove,
  onRemove,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useChallengeForm();
  const number = index + 1;
  const label = t('quiz.question', { number });
  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text variant="subheading" role="heading" className="flex-1">
          {label}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t('quiz.moveUp', { number })}
          variant="plain"
          color="textMuted"
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('quiz.moveDown', { number })}
          variant="plain"
          color="textMuted"
          isDisabled={number === questionCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          label={t('quiz.remove', { number })}
          variant="plain"
          color="danger"
          isDisabled={questionCount === 1}
          onPress={onRemove}
        />
      </View>
      <FormTextField
        control={control}
        name={`questions.${index}.text`}
        label={label}
        isLabelHidden
        placeholder={t('quiz.questionPlaceholder')}
        multiline
      />
      <OptionFields questionIndex={index} />
    </Card>
  );
}
