import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MonthBars } from '@/components/charts';
import { EmptyState } from '@/components/EmptyState';
import { RECORD_ICONS } from '@/components/icons';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import type { Db } from '@/db/sql';
import { loadActivityTotals } from '@/db/statistics';
import { useToday } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { RankingSection } from './RankingSection';

export const Statistics = (): ReactElement => {
  const { navigate } = useNavigation();
  const today = useToday();
  const query = useQuery(useCallback((db: Db) => loadActivityTotals(db, today), [today]));
  const title = t('profile.statistics.title');
  return (
    <Loaded query={query}>
      {({ partnered, solo, months }) =>
        partnered + solo === 0 ? (
          <EmptyState
            icon={RECORD_ICONS.partnered}
            title={t('profile.statistics.emptyTitle')}
            body={t('profile.statistics.emptyBody')}
            action={{ label: t('profile.statistics.emptyAction'), onPress: () => navigate('ActivityEditor') }}
          />
        ) : (
          <>
            <Section title={title}>
              <Card>
                <MonthBars label={title} months={months} />
                <AppText variant="small" color="muted">
                  {t('profile.statistics.totals', { partnered, solo })}
                </AppText>
              </Card>
            </Section>
            <RankingSection subject="partners" />
            <RankingSection subject="places" />
          </>
        )
      }
    </Loaded>
  );
};
