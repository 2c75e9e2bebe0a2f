import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { RECORD_ICONS } from '@/components/icons';
import { Loaded } from '@/components/Loaded';
import { Page, PAGE_CONTENT } from '@/components/Page';
import { useAppointments } from '@/hooks/useAppointments';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';

const PAGE_SIZE = 30;

export const AppointmentsScreen = ({ navigation, route }: ScreenProps<'Appointments'>): ReactElement => {
  const side = route.params?.side ?? 'upcoming';
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useAppointments(side, limit);
  return (
    <Page
      title={t(`health.sides.${side}.title`)}
      scroll={false}
      add={{ label: t('health.newAppointment'), onPress: () => navigation.navigate('AppointmentEditor') }}
    >
      <Loaded query={query}>
        {(appointments) => (
          <FlatList
            data={appointments}
            windowSize={5}
            contentContainerStyle={PAGE_CONTENT}
            onEndReached={() => appointments.length === limit && setLimit(limit + PAGE_SIZE)}
            ListEmptyComponent={
              <EmptyState
                icon={RECORD_ICONS.appointment}
                title={t('health.noAppointments')}
                body={t(`health.sides.${side}.empty`)}
              />
            }
            renderItem={({ item }) => (
              <Card rows>
                <AppointmentRow appointment={item} />
              </Card>
            )}
          />
        )}
      </Loaded>
    </Page>
  );
};
