import { type ReactElement, useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState } from '@/components/EmptyState';
import { RECORD_ICONS } from '@/components/icons';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Gone } from '@/components/Gone';
import type { Db } from '@/db/sql';
import { intakes } from '@/db/tables';
import { useQuery } from '@/hooks/useQuery';
import { dosesOn } from '@/rules/daily';
import { dayOf, instantOf } from '@/rules/time';
import { readClock } from '@/services/clock';
import { t } from '@/services/i18n';
import { currentEvaluated, useEvaluated } from '@/store/app';
import type { Intake, MedicationKind } from '@/types/medication';
import type { ScreenProps, StackRoutes } from '@/types/navigation';
import type { Instant } from '@/types/time';
import { IntakeForm } from './components/IntakeForm';

type Props = ScreenProps<'IntakeEditor'>;

const NOON = 12 * 60;

/** The time of the dose, or of the day's first dose, and never one that lies ahead. */
const startingTime = (
  { dose, day = dose?.day }: StackRoutes['IntakeEditor'],
  kind: MedicationKind,
): Instant => {
  const { now, zone } = readClock();
  if (day === undefined || (!dose && day === dayOf(now, zone))) return now;
  const regimen = currentEvaluated().records.regimens[kind];
  const scheduled = regimen?.mode === 'daily' ? dosesOn(regimen, day, zone)[dose?.slot ?? 0]?.at : undefined;
  return Math.min(now, scheduled ?? instantOf(day, NOON, zone));
};

const NewIntake = ({ navigation, route: { params } }: Props): ReactElement => {
  const shown = useEvaluated(useShallow(({ situation }) => situation.standings.map(({ kind }) => kind)));
  const kinds = params.medication ? [params.medication] : shown;
  const [first] = kinds;
  if (first) {
    return (
      <IntakeForm
        kinds={kinds}
        edited={null}
        takenAt={startingTime(params, first)}
        dose={params.dose ?? null}
      />
    );
  }
  return (
    <Page title={t('intake.addTitle')}>
      <EmptyState
        icon={RECORD_ICONS.art}
        title={t('intake.noMedication')}
        action={{ label: t('today.addMedication'), onPress: () => navigation.navigate('MedicationSetup') }}
      />
    </Page>
  );
};

const StoredIntake = ({ id }: { id: string }): ReactElement => {
  const query = useQuery(useCallback((db: Db) => intakes.first(db, 'WHERE id = ?', [id]), [id]));
  // The form keeps the intake that it opened with, also while it slides away after a delete.
  const [intake, setIntake] = useState<Intake | null>(null);
  if (!intake && query.data) setIntake(query.data);
  if (intake)
    return <IntakeForm kinds={[intake.medication]} edited={intake} takenAt={intake.takenAt} dose={null} />;
  return (
    <Page title={t('intake.editTitle')}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
};

export const IntakeEditorScreen = (props: Props): ReactElement => {
  const { id } = props.route.params;
  return id ? <StoredIntake key={id} id={id} /> : <NewIntake {...props} />;
};
