import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quiz, QuizAttempt, QuizQuestion } from '../../../api/quizzes';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Confetti } from '../../../components/Confetti';
import { Header } from '../../../components/Header';
import { Illustration } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { ProgressRing } from '../../../components/ProgressRing';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getGoalPercentage } from '../../../lib/challengeProgress';
import { formatPercent } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';

export function QuizResult({
  quiz,
  attempt,
}: {
  quiz: Quiz;
  attempt: QuizAttempt;
}): ReactElement {
  const { t } = useTranslation('quiz', { keyPrefix: 'result' });
  const navigation = useNavigation();
  const { questions } = quiz;
  const isPerfect = attempt.score === questions.length;
  const canReview = questions.every(
    ({ correctIndex }) => correctIndex !== undefined,
  );
  const scoreText = t('score', {
    score: attempt.score,
    count: questions.length,
  });
  useAnnouncement(scoreText);
  return (
    <Screen
      header={<Header title={quiz.title} />}
      footer={<Button label={t('done')} onPress={navigation.goBack} />}
    >
      <Card className="items-center py-8">
        <ProgressRing
          progress={attempt.score / questions.length}
          size={140}
          thickness={12}
          color={KIND_STYLES.quiz.color}
        >
          <Illustration source={KIND_STYLES.quiz.illustration} size={40} />
          <Text variant="titleSmall">
            {formatPercent(
              getGoalPercentage(attempt.score, questions.length),
              0,
            )}
          </Text>
        </ProgressRing>
        <View className="items-center gap-0.5">
          <Text variant="heading" role="heading" className="text-center">
            {scoreText}
          </Text>
          <Text variant="caption">{t(isPerfect ? 'perfect' : 'title')}</Text>
        </View>
        {isPerfect && <Confetti />}
      </Card>
      {canReview ? (
        <>
          <SectionTitle title={t('review')} />
          {questions.map((question, index) => (
            <AnswerReview
              key={question.id}
              question={question}
              chosenIndex={attempt.answers[index]}
            />
          ))}
        </>
      ) : (
        <Notice tone="surface" message={t('reviewLater')} />
      )}
    </Screen>
  );
}

function AnswerReview({
  question,
  chosenIndex,
}: {
  question: QuizQuestion;
  chosenIndex: number | undefined;
}): ReactElement {
  const { t } = useTranslation('quiz', { keyPrefix: 'result' });
  const { text, options, correctIndex } = question;
  const isCorrect = chosenIndex === correctIndex;
  const findOption = (index: number | undefined): string | undefined =>
    index === undefined ? undefined : options[index];
  return (
    <Card title={text}>
      {!isCorrect && (
        <Notice
          tone="warning"
          icon={CircleX}
          message={t('incorrect', { answer: findOption(chosenIndex) })}
        />
      )}
      <Notice
        tone="success"
        icon={CircleCheck}
        message={t(isCorrect ? 'correct' : 'solution', {
          answer: findOption(correctIndex),
        })}
      />
    </Card>
  );
}
