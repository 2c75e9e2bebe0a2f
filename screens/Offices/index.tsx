import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { OfficeCard } from '@/components/appointments/OfficeCard';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { listOffices } from '@/db/appointments';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';

export const OfficesScreen = ({ navigation }: ScreenProps<'Offices'>): ReactElement => (
  <Page
    title={t('health.offices.title')}
    add={{ label: t('health.offices.new'), onPress: () => navigation.navigate('OfficeEditor') }}
  >
    <Loaded query={useQuery(listOffices)}>
      {(offices) =>
        offices.length === 0 ? (
          <EmptyState
            icon={Building}
            title={t('health.offices.emptyTitle')}
            body={t('health.offices.emptyBody')}
          />
        ) : (
          offices.map((office) => (
            <OfficeCard
              key={office.id}
              office={office}
              onPress={() => navigation.navigate('OfficeEditor', { id: office.id })}
            />
          ))
        )
      }
    </Loaded>
  </Page>
);
