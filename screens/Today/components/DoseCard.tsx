import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { themedStyles } from '@/theme';
import { SPACE } from '@/theme/tokens';
import type { MedicationKind } from '@/types/medication';
import { readoutOf } from '../readout';
import { CardFooter } from './CardFooter';
import { CardHeader } from './CardHeader';
import { ConfirmButton } from './ConfirmButton';
import { CourseTimeline } from './CourseTimeline';
import { DailyNotes } from './DailyNotes';
import { LiveText } from './LiveText';
import { ProtectionNote } from './ProtectionNote';

type Props = { kind: MedicationKind };

export const DoseCard = memo(function DoseCard({ kind }: Props): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { regimen, standing, ...rest } = useEvaluated(
    useShallow(({ records, situation, zone }) => ({
      regimen: records.regimens[kind],
      standing: situation.standings.find((shown) => shown.kind === kind),
      today: situation.today,
      course: kind === 'prep' ? situation.course : null,
      protection: situation.protection,
      doxyWindows: situation.doxyWindows,
      doxyNotBefore: situation.doxyNotBefore,
      zone,
    })),
  );
  if (!regimen || !standing) return null;

  const { course, protection } = rest;
  const { label, icon, tone, figure, line, taken } = readoutOf({ ...rest, regimen, standing, format });
  // A due dose is outlined, since the accent's tint can be as green as a taken one's.
  const tint = tone === 'accent' ? undefined : tone;
  const onTint = tint !== undefined;

  return (
    <Card
      role="group"
      aria-label={t(`common.medication.${kind}`)}
      tone={tint}
      style={[styles.card, tone === 'accent' && styles.due]}
    >
      <CardHeader regimen={regimen} lastIntake={standing.lastIntake} tint={tint} />
      <View>
        <View style={styles.state}>
          {icon && <Glyph icon={icon} size={18} color={tone ?? 'muted'} strokeWidth={2.5} />}
          <AppText variant="strong" color={tone ?? (figure ? 'muted' : 'text')} style={styles.label}>
            {label}
          </AppText>
        </View>
        <View style={styles.dose}>
          <View style={styles.figures}>
            {figure && <LiveText variant="display" color={tint ?? 'text'} text={figure} />}
            {line && <LiveText variant="small" color="muted" text={line} />}
          </View>
          <ConfirmButton regimen={regimen} standing={standing} inCourse={course !== null} taken={!!taken} />
        </View>
      </View>
      {regimen.mode === 'daily' && <DailyNotes regimen={regimen} standing={standing} onTint={onTint} />}
      {kind === 'prep' && (
        <ProtectionNote
          protection={protection}
          course={course}
          regimen={regimen}
          standing={standing}
          onTint={onTint}
        />
      )}
      {course && <CourseTimeline course={course} />}
      <CardFooter regimen={regimen} standing={standing} showLast={!taken} onTint={onTint} />
    </Card>
  );
});

const OUTLINE = 2;

const useStyles = themedStyles(({ colors, textScale }) => ({
  card: { borderWidth: OUTLINE, borderColor: 'transparent', padding: SPACE.lg - OUTLINE },
  due: { borderColor: colors.accent },
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  label: { flexShrink: 1 },
  dose: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * textScale },
}));
