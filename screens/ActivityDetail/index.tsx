import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback } from 'react';
import { Gone } from '@/components/Gone';
import { Button } from '@/components/Button';
import { HealthStoreStatus } from '@/components/healthStore/HealthStoreStatus';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { readActivity } from '@/db/activityRecord';
import { useDeleteAndLeave } from '@/hooks/useDeleteAndLeave';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { deleteActivity } from '@/store/activities';
import type { ScreenProps } from '@/types/navigation';
import { Facts, Heading } from './components/Facts';
import { Reasons } from './components/Reasons';

export const ActivityDetailScreen = ({ navigation, route }: ScreenProps<'ActivityDetail'>): ReactElement => {
  const { id } = route.params;
  const query = useQuery(useCallback((db) => readActivity(db, id), [id]));
  const remove = useDeleteAndLeave(() => deleteActivity(id), t('activities.detail.deleted'));

  return (
    <Page
      title={t('activities.detail.title')}
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('ActivityEditor', { id })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(activity) =>
          activity ? (
            <>
              <Heading activity={activity} />
              <Reasons encounter={activity} />
              <Facts activity={activity} />
              <HealthStoreStatus activity={activity} />
              <Button kind="danger" icon={Trash} label={t('common.delete')} onPress={remove} />
            </>
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Page>
  );
};
