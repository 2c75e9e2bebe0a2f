import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ValueLine } from '@/components/appointments/ValueLine';
import { Button } from '@/components/Button';
import { LabTrend } from '@/components/labs/LabTrend';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import { useZone } from '@/hooks/useFormat';
import { useLabSeries } from '@/hooks/useLabSeries';
import { dayOf } from '@/rules/time';
import { t } from '@/services/i18n';
import { labText } from '@/services/i18n/findings';
import { dayText } from '@/services/i18n/format';

const LISTED = 3;
/** Ten years of quarterly tests. The full list charts every value. */
const CHARTED = 40;

export const LatestLabs = (): ReactElement => {
  const { navigate } = useNavigation();
  const zone = useZone();
  const [query, choose] = useLabSeries(null, CHARTED);
  const { kind, readings = [] } = query.data ?? {};
  const seeAll = readings.length > LISTED && (
    <Button
      compact
      kind="plain"
      label={t('health.seeAll')}
      spokenLabel={t('health.labs.seeAll')}
      onPress={() => navigate('LabValues', { kind })}
    />
  );
  return (
    <Section title={t('health.labs.title')} action={seeAll}>
      <Loaded query={query}>
        {(series) => (
          <LabTrend series={series} onChoose={choose}>
            {readings
              .slice(-LISTED)
              .reverse()
              .map((reading) => (
                <ValueLine
                  key={reading.appointmentId}
                  label={dayText(dayOf(reading.at, zone), 'dated')}
                  value={labText(reading)}
                />
              ))}
          </LabTrend>
        )}
      </Loaded>
    </Section>
  );
};
