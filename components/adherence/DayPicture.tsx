import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { DayState, FourWeeks } from '@/types/situation';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Wrap } from '../Wrap';

type Props = { days: FourWeeks['days'] };

const STATES: DayState[] = ['taken', 'partial', 'missed', 'pending', 'not_due'];

/** Each state has its own shape: full, half full, crossed, dashed or empty. */
const Dot = ({ state, small }: { state: DayState; small?: boolean }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.dot, small ? styles.small : styles.fluid, styles[state]]}>
      {state === 'partial' && <View style={styles.half} />}
      {state === 'missed' && <Glyph icon={X} size={small ? 9 : 11} strokeWidth={3.5} color="danger" />}
    </View>
  );
};

const spokenState = (state: DayState, days: Props['days']): string => {
  const dates = days.filter((entry) => entry.state === state).map(({ day }) => dayText(day, 'dayMonth'));
  const values = { state: t(`adherence.state.${state}`), days: dates.length, dates: dates.join(', ') };
  return t(
    state === 'missed' || state === 'partial' ? 'adherence.pictureDates' : 'adherence.pictureCount',
    values,
  );
};

/** The 28 days as two lines of dots, oldest first, with a legend for the states that occur. */
export const DayPicture = ({ days }: Props): ReactElement => {
  const styles = useStyles();
  const states = STATES.filter((state) => days.some((entry) => entry.state === state));
  const [first, last] = [days[0], days.at(-1)].map((entry) => entry && dayText(entry.day, 'dayMonth'));
  const spoken = states.map((state) => spokenState(state, days)).join(' ');
  const half = days.length / 2;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('adherence.picture', { first, last, states: spoken })}
        style={styles.picture}
      >
        <AppText variant="caption" color="muted">
          {first}
        </AppText>
        {[days.slice(0, half), days.slice(half)].map((line, index) => (
          <View key={index} style={styles.line}>
            {line.map(({ day, state }) => (
              <Dot key={day} state={state} />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.foot}>
        <Wrap style={styles.legend}>
          {states.map((state) => (
            <View key={state} style={styles.key}>
              <Dot state={state} small />
              <AppText variant="caption" color="muted">
                {t(`adherence.state.${state}`)}
              </AppText>
            </View>
          ))}
        </Wrap>
        <AppText variant="caption" color="muted">
          {last}
        </AppText>
      </View>
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  picture: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  fluid: { flex: 1, aspectRatio: 1 },
  small: { width: 13, height: 13 },
  taken: { borderColor: colors.good, backgroundColor: colors.good },
  partial: { borderColor: colors.caution },
  half: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '50%', backgroundColor: colors.caution },
  missed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  pending: { borderColor: colors.caution, borderStyle: 'dashed' },
  not_due: { borderColor: colors.outline },
  foot: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, marginTop: -SPACE.xs },
  legend: { flex: 1, columnGap: SPACE.md, rowGap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
