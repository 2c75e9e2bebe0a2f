import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback } from 'react';
import { ActivityList } from '@/components/activities/ActivityList';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Gone } from '@/components/Gone';
import { readPartnerRecord } from '@/db/partners';
import { useDeleteAndLeave } from '@/hooks/useDeleteAndLeave';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { deletePartner } from '@/store/partners';
import type { ScreenProps } from '@/types/navigation';
import { PartnerFacts } from './components/PartnerFacts';

export const PartnerDetailScreen = ({ navigation, route }: ScreenProps<'PartnerDetail'>): ReactElement => {
  const { id } = route.params;
  const query = useQuery(useCallback((db) => readPartnerRecord(db, id), [id]));
  const remove = useDeleteAndLeave(() => deletePartner(id), t('partners.detail.deleted'));
  const log = (): void => navigation.navigate('ActivityEditor', { partnerId: id });
  return (
    <Page
      title={t('partners.one')}
      scroll={false}
      add={query.data ? { label: t('partners.detail.log'), onPress: log } : undefined}
      actions={
        query.data && (
          <>
            <IconButton icon={Trash} label={t('partners.detail.delete')} onPress={remove} />
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('PartnerEditor', { id })}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(partner) =>
          partner ? (
            <ActivityList filter={{ partnerId: id }} header={<PartnerFacts partner={partner} />} />
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Page>
  );
};
