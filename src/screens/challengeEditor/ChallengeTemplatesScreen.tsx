import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollView } from 'react-native';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { PlanExpiredNotice } from '../../components/PlanExpiredNotice';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TemplateCard } from './components/TemplateCard';
import {
  CHALLENGE_TEMPLATES,
  TEMPLATE_IDS,
  type TemplateId,
} from './form/templates';

const SECTIONS = ['total', 'daily', 'shared', 'quiz'] as const;

function getSection(id: TemplateId): (typeof SECTIONS)[number] {
  const { kind, goalType } = CHALLENGE_TEMPLATES[id];
  return kind === 'quiz' ? 'quiz' : goalType;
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
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4 shrink-0 grow-0"
            contentContainerClassName="gap-3 px-4"
          >
            {TEMPLATE_IDS.filter(id => getSection(id) === section).map(id => (
              <TemplateCard
                key={id}
                id={id}
                onPress={() =>
                  navigation.navigate('ChallengeEditor', { templateId: id })
                }
              />
            ))}
          </ScrollView>
        </Fragment>
      ))}
    </Screen>
  );
}
