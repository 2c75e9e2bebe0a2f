import { useCallback } from 'react';
import { listAppointments } from '@/db/appointments';
import { instantOf } from '@/rules/time';
import type { AppointmentRecord, AppointmentSide } from '@/types/appointments';
import { useToday, useZone } from './useFormat';
import { type Query, useQuery } from './useQuery';

/** The nearest `limit` appointments on one side of today. */
export const useAppointments = (side: AppointmentSide, limit: number): Query<AppointmentRecord[]> => {
  const startOfToday = instantOf(useToday(), 0, useZone());
  return useQuery(
    useCallback((db) => listAppointments(db, side, startOfToday, limit), [side, startOfToday, limit]),
  );
};
