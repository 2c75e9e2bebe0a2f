import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { type Icon, RECORD_ICONS } from '@/components/icons';
import { useFormat } from '@/hooks/useFormat';
import { LOADING_PILLS } from '@/rules/protection';
import { t } from '@/services/i18n';
import { type Colors, themedStyles } from '@/theme';
import { SPACE } from '@/theme/tokens';
import type { Intake } from '@/types/medication';
import type { CourseProgress } from '@/types/situation';
import type { Instant } from '@/types/time';

type Props = { course: CourseProgress };
type Step = { at: Instant; label: string; icon: Icon; color: keyof Colors };

/** A course can run for weeks, so the card shows the steps around now and counts the rest. */
const PAST_SHOWN = 5;
const OWED_SHOWN = 2;
const MARK = 18;

const pillsOf = ({ pills }: Intake): { pills: string } => ({ pills: t('common.pills', { count: pills }) });

const pastSteps = ({ loading, pills, exposures }: CourseProgress): Step[] => {
  const first = t(
    loading.pills >= LOADING_PILLS ? 'today.timeline.loading' : 'today.timeline.carried',
    pillsOf(loading),
  );
  const steps: Step[] = [
    { at: loading.takenAt, label: first, icon: CircleCheck, color: 'good' },
    ...exposures.map((at): Step => ({
      at,
      label: t('today.timeline.sex'),
      icon: RECORD_ICONS.partnered,
      color: 'muted',
    })),
    ...pills.map(({ intake, counted }): Step => {
      const label = t(counted ? 'today.timeline.taken' : 'today.timeline.extra', pillsOf(intake));
      return {
        at: intake.takenAt,
        label,
        icon: counted ? CircleCheck : CirclePlus,
        color: counted ? 'good' : 'muted',
      };
    }),
  ];
  return steps.sort((a, b) => a.at - b.at);
};

const owedSteps = ({ owed, overdue }: CourseProgress): Step[] =>
  owed.map((at, index) =>
    overdue && index === 0
      ? { at, label: t('today.timeline.overdue'), icon: CircleAlert, color: 'caution' }
      : { at, label: t('today.timeline.owed'), icon: Circle, color: 'outline' },
  );

export const CourseTimeline = ({ course }: Props): ReactElement => {
  const styles = useStyles();
  const format = useFormat();
  const past = pastSteps(course);
  const steps = [...past.slice(-PAST_SHOWN), ...owedSteps(course).slice(0, OWED_SHOWN)];
  const more = (key: 'earlier' | 'later', count: number): ReactElement | false =>
    count > 0 && (
      <AppText variant="caption" color="muted">
        {t(`today.timeline.${key}`, { count })}
      </AppText>
    );

  return (
    <View style={styles.timeline}>
      {more('earlier', past.length - PAST_SHOWN)}
      <View role="list" aria-label={t('today.timeline.label')}>
        {steps.map(({ at, label, icon, color }, index) => (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Glyph icon={icon} size={MARK} color={color} />
              {index < steps.length - 1 && <View style={styles.link} />}
            </View>
            <View style={[styles.words, index < steps.length - 1 && styles.spaced]}>
              <AppText variant="small">{label}</AppText>
              <AppText variant="small" color="muted" tabular>
                {format.when(at)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      {more('later', course.owed.length - OWED_SHOWN)}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  timeline: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  step: { flexDirection: 'row', gap: SPACE.sm + 2 },
  rail: { width: MARK, alignItems: 'center', paddingTop: 1 },
  link: { flex: 1, width: 1, marginTop: 1, backgroundColor: colors.outline },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  spaced: { paddingBottom: SPACE.md },
}));
