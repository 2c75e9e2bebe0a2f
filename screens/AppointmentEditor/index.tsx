import { type ReactElement, useCallback } from 'react';
import { EditorGate } from '@/components/appointments/EditorGate';
import { readAppointment } from '@/db/appointments';
import { useQuery } from '@/hooks/useQuery';
import { readClock } from '@/services/clock';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';
import { AppointmentForm } from './components/AppointmentForm';
import { newValues, storedValues } from './values';

const StoredAppointment = ({ id }: { id: string }): ReactElement => (
  <EditorGate
    title={t('health.editor.edit')}
    query={useQuery(useCallback((db) => readAppointment(db, id), [id]))}
  >
    {(record) => <AppointmentForm id={id} initial={storedValues(record)} />}
  </EditorGate>
);

export const AppointmentEditorScreen = ({
  route: { params = {} },
}: ScreenProps<'AppointmentEditor'>): ReactElement =>
  params.id ? (
    <StoredAppointment id={params.id} />
  ) : (
    <AppointmentForm initial={newValues(params, readClock())} />
  );
