import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { MAX_QUESTION_COUNT } from '../form/challengeSchema';
import { createBlankQuestion } from '../form/initialValues';
import { useChallengeForm } from '../form/useChallengeForm';
import { QuestionCard } from './QuestionCard';

export function QuestionsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { control, getValues } = useChallengeForm();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'questions',
  });
  const error = useFormState({ control, name: 'questions' }).errors.questions
    ?.message;
  const removal = useSheetTarget<number>();

  const requestRemoval = (index: number): void => {
    const { text, options } = getValues(`questions.${index}`);
    if (text === '' && options.every(option => option.text === '')) {
      remove(index);
    } else {
      removal.open(index);
    }
  };

  return (
    <>
      <SectionTitle title={t('quiz.title')} />
      {error !== undefined && <Notice tone="danger" message={error} />}
      {fields.map((field, index) => (
        <QuestionCard
          key={field.id}
          index={index}
          questionCount={fields.length}
          onMove={targetIndex => move(index, targetIndex)}
          onRemove={() => requestRemoval(index)}
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT && (
        <Button
          label={t('quiz.addQuestion')}
          icon={Plus}
          variant="outline"
          onPress={() => append(createBlankQuestion())}
        />
      )}
      {removal.render((index, sheet) => (
        <ConfirmSheet
          {...sheet}
          title={t('quiz.removeTitle', { number: index + 1 })}
          message={t('quiz.removeMessage')}
          confirmLabel={t('quiz.removeConfirm')}
          isDestructive
          onConfirm={() => {
            // The button stays pressable while the sheet closes, when `index` is another question's.
            if (sheet.isOpen) {
              remove(index);
            }
            sheet.onClose();
          }}
        />
      ))}
    </>
  );
}
