import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ChallengeRules } from './ChallengeRules';
import { TopStandings } from './TopStandings';

const SECTIONS = ['people', 'teams', 'rules'] as const;

type Section = (typeof SECTIONS)[number];

/** The card with both leaderboards and the rules. A draft has only rules. */
export function ChallengeSections({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'tabs' });
  const [section, setSection] = useState<Section>(
    challenge.state === 'scheduled' ? 'rules' : 'people',
  );
  if (challenge.state === 'draft') {
    return (
      <Card title={t('rules')}>
        <ChallengeRules challenge={challenge} />
      </Card>
    );
  }
  return (
    <Card>
      <SegmentedControl
        role="tab"
        label={t('label')}
        options={SECTIONS.map(value => ({ value, label: t(value) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'rules' ? (
        <ChallengeRules challenge={challenge} />
      ) : (
        <TopStandings challenge={challenge} board={section} />
      )}
    </Card>
  );
}
