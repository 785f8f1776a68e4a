import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IllustrationTile, KindTile } from '../../components/Illustration';
import { PlanExpiredNotice } from '../../components/PlanExpiredNotice';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { formatQuantity } from '../../i18n/formatters';
import { formatGoal } from './form/goalRules';
import {
  CHALLENGE_TEMPLATES,
  TEMPLATE_IDS,
  type ChallengeTemplate,
  type TemplateId,
} from './form/templates';

const SECTIONS = ['total', 'daily', 'shared', 'quiz'] as const;

function getSection(id: TemplateId): (typeof SECTIONS)[number] {
  const { kind, goalType } = CHALLENGE_TEMPLATES[id];
  return kind === 'quiz' ? 'quiz' : goalType;
}

function TemplateRow({ id }: { id: TemplateId }): ReactElement {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const { kind, goalType, goal, dailyTarget, dayCount }: ChallengeTemplate =
    CHALLENGE_TEMPLATES[id];
  return (
    <Row
      title={t(`challenges.${id}.title`)}
      subtitle={t('summary', {
        goal: formatGoal(kind, {
          goalType,
          goal,
          dailyTarget: dailyTarget ?? null,
        }),
        duration: formatQuantity(dayCount, 'days'),
      })}
      leading={<KindTile kind={kind} />}
      onPress={() => navigation.navigate('ChallengeEditor', { templateId: id })}
    />
  );
}

export function ChallengeTemplatesScreen(): ReactElement {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('screenTitle')} />}>
      <PlanExpiredNotice />
      <RowGroup>
        <Row
          title={t('blank.title')}
          subtitle={t('blank.description')}
          leading={<IllustrationTile source={sparkles} />}
          onPress={() => navigation.navigate('ChallengeEditor', {})}
        />
      </RowGroup>
      {SECTIONS.map(section => (
        <Fragment key={section}>
          <SectionTitle title={t(`sections.${section}`)} />
          <RowGroup>
            {TEMPLATE_IDS.filter(id => getSection(id) === section).map(id => (
              <TemplateRow key={id} id={id} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
