import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ReportSheet } from '../../community/ReportSheet';

export function ReportQuestionButton({
  questionId,
}: {
  questionId: string;
}): ReactElement {
  const { t } = useTranslation('quiz');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        label={t('report')}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        subject={{ kind: 'quizQuestion', targetId: questionId }}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
