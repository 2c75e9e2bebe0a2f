import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DailyAdherence } from '@/db/overview';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { themedStyles } from '@/theme';
import { SPACE, type TypeVariant } from '@/theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RECORD_ICONS } from '../icons';
import { IconTile } from '../IconTile';
import { DayPicture } from './DayPicture';

type FigureProps = { title: string; detail: string; percent: number | null; variant: TypeVariant };

const Figure = ({ title, detail, percent, variant }: FigureProps): ReactElement => {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      </View>
      {percent !== null && (
        <AppText variant={variant} tabular>
          {t('adherence.percent', { percent })}
        </AppText>
      )}
    </View>
  );
};

export const AdherenceCard = ({ kind, recent, sinceStart }: DailyAdherence): ReactElement => {
  const styles = useStyles();
  const medication = t(`common.medication.${kind}`);
  return (
    <Card role="group" aria-label={t('adherence.cardLabel', { medication })}>
      <View style={styles.head}>
        <IconTile icon={RECORD_ICONS[kind]} size={40} />
        <Figure
          title={medication}
          detail={
            recent.percent === null
              ? t('adherence.notYet')
              : t('adherence.taken', { taken: recent.taken, count: recent.taken + recent.missed })
          }
          percent={recent.percent}
          variant="display"
        />
      </View>
      <DayPicture days={recent.days} />
      {sinceStart.percent !== null && (
        <View style={[styles.head, styles.sinceStart]}>
          <Figure
            title={t('adherence.sinceStart')}
            detail={t('adherence.sinceStartDetail', {
              taken: sinceStart.taken,
              count: sinceStart.taken + sinceStart.missed,
              date: dayText(sinceStart.firstDay, 'dated'),
            })}
            percent={sinceStart.percent}
            variant="strong"
          />
        </View>
      )}
      {recent.missed > 0 && (
        <AppText variant="small" color="muted">
          {t('adherence.reassurance')}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  figure: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, minWidth: 0 },
  sinceStart: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
