import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Disclaimer } from '@/components/setup/Disclaimer';
import { Lead } from '@/components/setup/Lead';
import { useZone } from '@/hooks/useFormat';
import { dayOf } from '@/rules/time';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { useEvaluated } from '@/store/app';

export const About = (): ReactElement => {
  const zone = useZone();
  const acceptedAt = useEvaluated(({ records }) => records.profile.disclaimerAcceptedAt);
  const version = Constants.expoConfig?.version;
  return (
    <>
      <Disclaimer />
      {acceptedAt !== null && (
        <Lead
          small
          text={t('settings.about.accepted', { date: dayText(dayOf(acceptedAt, zone), 'dated') })}
        />
      )}
      <Section
        title={t('settings.about.rulesTitle')}
        note={version && t('settings.about.version', { version })}
      >
        <Card>
          <AppText>{t('settings.about.rules')}</AppText>
        </Card>
      </Section>
    </>
  );
};
