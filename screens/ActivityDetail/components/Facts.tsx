import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordedTimeText } from '@/components/activities/recordedTime';
import { encounterTitle, peopleText } from '@/components/activities/titles';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { RECORD_ICONS } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { KinkBadges } from '@/components/kinks/KinkBadges';
import { TRUST_ICON } from '@/components/partners/TrustedBadge';
import { Row } from '@/components/Row';
import type { ActivityRecord } from '@/db/activityRecord';
import { useFormat, useZone } from '@/hooks/useFormat';
import { t } from '@/services/i18n';

type Props = { activity: ActivityRecord };

export const Heading = ({ activity }: Props): ReactElement => {
  const when = recordedTimeText(activity, useFormat(), useZone());
  return (
    <Card style={styles.heading}>
      <IconTile icon={RECORD_ICONS[activity.solo ? 'solo' : 'partnered']} />
      <View style={styles.title}>
        <AppText variant="heading">{encounterTitle(activity)}</AppText>
        <AppText color="muted" tabular>
          {when}
        </AppText>
      </View>
    </Card>
  );
};

/** Whatever was recorded, also in a field that the editor now hides. */
export const Facts = ({ activity }: Props): ReactElement => {
  const { participants, place, condom, kinks, notes } = activity;
  const navigation = useNavigation();
  return (
    <>
      {(participants.length > 0 || place) && (
        <Card rows>
          {participants.map((person, index) => {
            const { partnerId: id, trusted } = person;
            const trust = trusted ? (id === null ? 'keptTrust' : 'trusted') : 'untrusted';
            return (
              <Row
                key={id ?? index}
                icon={trusted ? TRUST_ICON : User}
                title={peopleText([person])}
                detail={t(`activities.${trust}`)}
                onPress={id === null ? undefined : () => navigation.navigate('PartnerDetail', { id })}
              />
            );
          })}
          {place && (
            <Row
              icon={MapPin}
              title={place.label}
              detail={t('activities.place')}
              onPress={() => navigation.navigate('PlaceDetail', { id: place.id })}
            />
          )}
        </Card>
      )}
      {(condom !== null || kinks.length > 0 || notes !== null) && (
        <Card>
          {condom !== null && (
            <Field label={t('activities.condom')}>
              <AppText>{t(condom ? 'common.yes' : 'common.no')}</AppText>
            </Field>
          )}
          {kinks.length > 0 && (
            <Field label={t('kinks.label')}>
              <KinkBadges kinks={kinks} />
            </Field>
          )}
          {notes !== null && (
            <Field label={t('activities.notes')}>
              <AppText selectable>{notes}</AppText>
            </Field>
          )}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0 },
});
