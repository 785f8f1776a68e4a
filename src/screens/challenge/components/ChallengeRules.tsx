import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../i18n/formatters';
import { getScoreUnit } from '../../../lib/challengeProgress';
import { countDates } from '../../../lib/dates';
import { formatDateRange } from '../../../lib/format';
import { showsProgress } from './ChallengeSummary';

export function ChallengeRules({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'rules' });
  const { description, prize, metric, dailyCap, teamName, startDate, endDate } =
    challenge;
  // Otherwise the summary above already shows the description and the prize.
  const includesIntroduction = showsProgress(challenge);
  const goalText = t(`goalText.${challenge.goalType}`, {
    goal: formatQuantity(challenge.goal, getScoreUnit(challenge)),
    target: formatQuantity(challenge.dailyTarget ?? 0, metric),
  });
  const datesText = t('datesText', {
    range: formatDateRange(startDate, endDate),
    duration: formatQuantity(countDates(startDate, endDate), 'days'),
  });
  return (
    <View>
      {includesIntroduction && description !== null && (
        <Text className="pb-2">{description}</Text>
      )}
      <Row icon={Target} title={t('goal')} subtitle={goalText} />
      <Row icon={CalendarDays} title={t('dates')} subtitle={datesText} />
      <Row
        icon={ListChecks}
        title={t('counting')}
        subtitle={t(`countingText.${challenge.kind}`)}
      />
      {dailyCap !== null && (
        <Row
          icon={Gauge}
          title={t('cap')}
          subtitle={t('capText', { cap: formatQuantity(dailyCap, metric) })}
        />
      )}
      <Row
        icon={Trophy}
        title={t('scoring')}
        subtitle={t(`scoringText.${challenge.scoring}`)}
      />
      <Row
        icon={Users}
        title={t('scope')}
        subtitle={
          teamName === null ? t('everyone') : t('team', { team: teamName })
        }
      />
      {includesIntroduction && prize !== null && (
        <Row icon={Gift} title={t('prize')} subtitle={prize} />
      )}
    </View>
  );
}
