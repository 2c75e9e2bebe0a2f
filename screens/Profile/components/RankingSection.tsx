import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useCallback, useState } from 'react';
import { isolated } from '@/components/activities/titles';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Avatar } from '@/components/photos/Avatar';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { Db } from '@/db/sql';
import { loadRanking, type RankingSubject } from '@/db/statistics';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';

type Props = { subject: RankingSubject };

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;
const DETAIL_ROUTES = { partners: 'PartnerDetail', places: 'PlaceDetail' } as const;

/** The partners or places with the most activities. It is left out while there are none. */
export const RankingSection = ({ subject }: Props): ReactElement => {
  const { navigate } = useNavigation();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const query = useQuery(useCallback((db: Db) => loadRanking(db, subject, limit), [subject, limit]));
  const title = t(`profile.statistics.${subject}`);
  return (
    <Loaded query={query}>
      {({ entries, more }) =>
        entries.length > 0 && (
          <Section title={title}>
            <Card rows role="group" aria-label={title}>
              {entries.map(({ id, name, count, photoPath }) => (
                <Row
                  key={id}
                  title={isolated(name)}
                  detail={t('profile.statistics.count', { count })}
                  {...(subject === 'partners'
                    ? { leading: <Avatar path={photoPath} name={name} size={40} /> }
                    : { icon: MapPin })}
                  onPress={() => navigate(DETAIL_ROUTES[subject], { id })}
                />
              ))}
              {more && (
                <Button
                  kind="plain"
                  label={t(`profile.statistics.more.${subject}`)}
                  onPress={() => setLimit(limit + MORE_SHOWN)}
                />
              )}
            </Card>
          </Section>
        )
      }
    </Loaded>
  );
};
