import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import type { StaticScreenProps } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, MemberFilter } from '../../api/members';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useDebouncedValue } from '../../hooks/debouncedValue';
import { useMembersQuery, useRemoveMemberMutation } from '../../hooks/members';
import { getPagedItems } from '../../hooks/pagedQuery';
import { toCountOptions } from '../../i18n/countOptions';
import { RemoveByEmailSheet } from './components/AddressSheets';
import { MemberFilters } from './components/MemberFilters';
import { MemberRow } from './components/MemberRow';
import { MemberSheet } from './components/MemberSheet';

const SEARCH_DEBOUNCE_MS = 250;

function RemoveMemberSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useRemoveMemberMutation();
  const { id, alias } = member;
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('members.removeTitle', { alias })}
      message={t('members.removeMessage')}
      confirmLabel={t('members.removeConfirm')}
      isDestructive
      mutation={mutation}
      variables={id}
      successMessage={t('members.removed', { alias })}
    />
  );
}

export function MembersScreen({
  route,
}: StaticScreenProps<{ teamId?: string }>): ReactElement {
  const { t } = useTranslation('organization');
  const [filter, setFilter] = useState<MemberFilter>({
    teamId: route.params.teamId,
  });
  const [isRemovingByEmail, setIsRemovingByEmail] = useState(false);
  const search = useDebouncedValue(
    filter.search?.trim() || undefined,
    SEARCH_DEBOUNCE_MS,
  );
  const query = useMembersQuery({ ...filter, search });
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const details = useSheetTarget<Member>();
  const removal = useSheetTarget<Member>();
  return (
    <ScreenFrame
      header={
        <Header
          title={t('members.title')}
          actions={
            <IconButton
              icon={UserMinus}
              label={t('removals.byEmail')}
              onPress={() => setIsRemovingByEmail(true)}
            />
          }
        />
      }
    >
      <List
        query={query}
        items={getPagedItems(query)}
        getKey={member => member.id}
        isGrouped
        header={
          <>
            <MemberFilters filter={filter} onChange={setFilter} />
            {totalCount > 0 && (
              <SectionTitle
                title={t('memberCount', toCountOptions(totalCount))}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={magnifyingGlass}
            title={t('members.noMatches.title')}
            message={t('members.noMatches.message')}
            action={{
              label: t('members.noMatches.action'),
              onPress: () => setFilter({}),
            }}
          />
        }
        renderItem={member => (
          <MemberRow member={member} onPress={() => details.open(member)} />
        )}
      />
      {details.render((member, sheet) => (
        <MemberSheet
          {...sheet}
          member={member}
          onRemove={() => removal.open(member)}
        />
      ))}
      {removal.render((member, sheet) => (
        <RemoveMemberSheet {...sheet} member={member} />
      ))}
      <RemoveByEmailSheet
        isOpen={isRemovingByEmail}
        onClose={() => setIsRemovingByEmail(false)}
      />
    </ScreenFrame>
  );
}
