import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import { useAppointments } from '@/hooks/useAppointments';
import { t } from '@/services/i18n';
import type { AppointmentSide } from '@/types/appointments';

type Props = { side: AppointmentSide };

const SHOWN = 3;

export const NearestAppointments = ({ side }: Props): ReactElement => {
  const { navigate } = useNavigation();
  const query = useAppointments(side, SHOWN + 1);
  const seeAll = (query.data?.length ?? 0) > SHOWN && (
    <Button
      compact
      kind="plain"
      label={t('health.seeAll')}
      spokenLabel={t(`health.sides.${side}.seeAll`)}
      onPress={() => navigate('Appointments', { side })}
    />
  );
  return (
    <Section title={t(`health.sides.${side}.title`)} action={seeAll}>
      <Loaded query={query}>
        {(appointments) => (
          <Card rows={appointments.length > 0}>
            {appointments.length === 0 && (
              <AppText variant="small" color="muted">
                {t(`health.sides.${side}.empty`)}
              </AppText>
            )}
            {appointments.slice(0, SHOWN).map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
};
