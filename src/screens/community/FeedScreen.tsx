import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { ScreenFrame } from '../../components/Screen';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useDeleteAnnouncementMutation, useFeedQuery } from '../../hooks/feed';
import { getPagedItems } from '../../hooks/pagedQuery';
import { useIsManager } from '../../hooks/roles';
import { FeedCard } from './components/FeedCard';
import { ReportSheet } from './ReportSheet';

function DeleteAnnouncementSheet({
  id,
  ...sheet
}: SheetControlProps & { id: string }): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'feed' });
  return (
    <MutationConfirmSheet
      {...sheet}
      isDestructive
      title={t('deleteTitle')}
      message={t('deleteMessage')}
      confirmLabel={t('deleteConfirm')}
      successMessage={t('deleted')}
      mutation={useDeleteAnnouncementMutation()}
      variables={id}
    />
  );
}

export function FeedScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { challengeId } = route.params;
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = useFeedQuery(challengeId);
  const deleteSheet = useSheetTarget<string>();
  const reportSheet = useSheetTarget<string>();

  return (
    <ScreenFrame
      header={<Header title={t('feed.title')} />}
      footer={
        isManager && (
          <Button
            label={t('announcement.title')}
            icon={Megaphone}
            onPress={() =>
              navigation.navigate('NewAnnouncement', { challengeId })
            }
          />
        )
      }
    >
      <List
        query={query}
        items={getPagedItems(query)}
        getKey={item => item.id}
        renderItem={item => (
          <FeedCard
            challengeId={challengeId}
            item={item}
            onDelete={() => deleteSheet.open(item.id)}
            onReport={() => reportSheet.open(item.id)}
          />
        )}
        empty={
          <EmptyState
            illustration={megaphone}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={
              isManager
                ? undefined
                : { label: t('feed.emptyAction'), onPress: navigation.goBack }
            }
          />
        }
      />
      {deleteSheet.render((id, sheet) => (
        <DeleteAnnouncementSheet {...sheet} id={id} />
      ))}
      {reportSheet.render((id, sheet) => (
        <ReportSheet
          {...sheet}
          subject={{ kind: 'announcement', targetId: id }}
        />
      ))}
    </ScreenFrame>
  );
}
