import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/fields/Choices';
import { Field } from '@/components/fields/Field';
import { Segments } from '@/components/fields/Segments';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Wrap } from '@/components/Wrap';
import { useToday } from '@/hooks/useFormat';
import { startOfWeek } from '@/rules/time';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { setPreferences, usePreferences } from '@/store/preferences';
import { useTheme } from '@/theme';
import { ACCENT_COLORS } from '@/theme/palette';
import { RADIUS, SPACE, TARGET } from '@/theme/tokens';
import { type Accent, ACCENTS, CLOCK_STYLES, COLOR_SCHEMES, TEXT_SIZES } from '@/types/preferences';

/** Monday, Saturday and Sunday: the days on which calendars start their week. */
const FIRST_WEEKDAYS = [1, 6, 0];

const Swatch = ({ accent, selected }: { accent: Accent; selected: boolean }): ReactElement => {
  const { scheme } = useTheme();
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={() => setPreferences({ accent })}
      style={styles.swatch}
    >
      <View style={[styles.disc, { backgroundColor: ACCENT_COLORS[accent][scheme].accent }]}>
        {selected && <Glyph icon={Check} color="onAccent" strokeWidth={3} />}
      </View>
      <AppText variant="caption" color={selected ? 'accent' : 'muted'}>
        {t(`settings.appearance.accents.${accent}`)}
      </AppText>
    </Touch>
  );
};

export const Appearance = (): ReactElement => {
  const preferences = usePreferences();
  const today = useToday();
  return (
    <>
      <Card>
        <Field label={t('settings.appearance.scheme')}>
          <Segments
            label={t('settings.appearance.scheme')}
            options={COLOR_SCHEMES.map((value) => ({
              value,
              label: t(`settings.appearance.schemes.${value}`),
            }))}
            value={preferences.colorScheme}
            onChange={(colorScheme) => setPreferences({ colorScheme })}
          />
        </Field>
        <Field label={t('settings.appearance.accent')}>
          <Wrap role="radiogroup" aria-label={t('settings.appearance.accent')}>
            {ACCENTS.map((accent) => (
              <Swatch key={accent} accent={accent} selected={accent === preferences.accent} />
            ))}
          </Wrap>
        </Field>
      </Card>
      <Card>
        <ChipChoice
          label={t('settings.appearance.textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.appearance.textSizes.${value}`) }))}
          value={preferences.textSize}
          onChange={(textSize) => setPreferences({ textSize })}
        />
      </Card>
      <Card>
        <Field label={t('settings.appearance.clock')}>
          <Segments
            label={t('settings.appearance.clock')}
            options={CLOCK_STYLES.map((value) => ({
              value,
              label: t(`settings.appearance.clocks.${value}`),
            }))}
            value={preferences.clockStyle}
            onChange={(clockStyle) => setPreferences({ clockStyle })}
          />
        </Field>
        <ChipChoice
          label={t('settings.appearance.weekday')}
          options={[
            { value: null, label: t('settings.appearance.systemWeekday') },
            ...FIRST_WEEKDAYS.map((value) => ({
              value,
              label: dayText(startOfWeek(today, value), 'weekdayLong'),
            })),
          ]}
          value={preferences.firstWeekday}
          onChange={(firstWeekday) => setPreferences({ firstWeekday })}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  swatch: { minWidth: '22%', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
