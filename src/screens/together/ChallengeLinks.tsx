import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/types';
import { Row, RowGroup } from '../../components/Row';

/** Links from a challenge to its results, the member's days and its feed. */
export function ChallengeLinks({
  challenge,
}: {
  challenge: Schema<'Challenge'>;
}): ReactElement | null {
  const { t } = useTranslation(['together', 'sync']);
  const navigation = useNavigation();
  const { id: challengeId, isFinal, kind, participation, state } = challenge;
  if (state === 'draft') {
    return null;
  }
  return (
    <RowGroup>
      {isFinal && (
        <Row
          icon={Trophy}
          title={t('links.results')}
          subtitle={t('links.resultsHint')}
          onPress={() => navigation.navigate('Results', { challengeId })}
        />
      )}
      {participation && kind !== 'quiz' && state !== 'scheduled' && (
        <Row
          icon={ChartColumn}
          title={t('sync:days.title')}
          subtitle={t('sync:days.link')}
          onPress={() => navigation.navigate('MyDays', { challengeId })}
        />
      )}
      <Row
        icon={Newspaper}
        title={t('links.feed')}
        subtitle={t('links.feedHint')}
        onPress={() => navigation.navigate('Feed', { challengeId })}
      />
    </RowGroup>
  );
}
