import clsx from 'clsx';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Quiz } from '../../../api/quizzes';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Header } from '../../../components/Header';
import { KindTile } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import { useSubmitQuizMutation } from '../../../hooks/quizzes';
import { QuizOption } from './QuizOption';
import { ReportQuestionButton } from './ReportQuestionButton';

export function QuizQuestions({ quiz }: { quiz: Quiz }): ReactElement {
  const { t } = useTranslation('quiz');
  const submitQuiz = useSubmitQuizMutation(quiz.challengeId);
  const isNarrow = useIsNarrowWindow();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const question = quiz.questions[questionIndex];
  const isLast = questionIndex === quiz.questions.length - 1;
  const positionText = t('position', {
    number: questionIndex + 1,
    count: quiz.questions.length,
  });
  useAnnouncement(`${positionText}. ${question?.text}`);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  const chooseOption = (optionIndex: number): void => {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = optionIndex;
    setAnswers(nextAnswers);
  };

  const footer = (
    <>
      {submitQuiz.error && (
        <Notice tone="danger" message={getErrorMessage(submitQuiz.error)} />
      )}
      {isLast && !submitQuiz.error && (
        <Text variant="caption" color="text" className="text-center">
          {t('submitOnce')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {questionIndex > 0 && (
          <Button
            variant="outline"
            label={t('previous')}
            className="grow"
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        <Button
          label={t(isLast ? 'submit' : 'next')}
          className="grow-[3]"
          isDisabled={answers[questionIndex] === undefined}
          isLoading={submitQuiz.isPending}
          onPress={() =>
            isLast
              ? submitQuiz.mutate(answers)
              : setQuestionIndex(questionIndex + 1)
          }
        />
      </View>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={quiz.title}
          actions={
            question && <ReportQuestionButton questionId={question.id} />
          }
        />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <View
        aria-hidden
        className={clsx(
          'flex-row px-1',
          quiz.questions.length > 15 ? 'gap-0.5' : 'gap-1.5',
        )}
      >
        {quiz.questions.map(({ id }, index) => (
          <View
            key={id}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              index <= questionIndex ? 'bg-primary' : 'bg-surface',
            )}
          />
        ))}
      </View>
      <Card className="items-center py-6">
        {!isNarrow && <KindTile kind="quiz" size={72} />}
        <Text variant="caption">{positionText}</Text>
        <Text variant="heading" role="heading" className="text-center">
          {question?.text}
        </Text>
      </Card>
      <View
        key={question?.id}
        role="radiogroup"
        aria-label={question?.text}
        className="gap-3"
      >
        {question?.options.map((option, index) => (
          <QuizOption
            key={index}
            index={index}
            text={option}
            isSelected={answers[questionIndex] === index}
            onPress={() => chooseOption(index)}
          />
        ))}
      </View>
      <DiscardGuard isDirty={answers.length > 0} />
    </Screen>
  );
}
