import { useCallback, useState } from 'react';
import { type LabSeries, loadLabSeries } from '@/db/appointments';
import type { LabKind } from '@/types/health';
import { type Query, useQuery } from './useQuery';

/** The latest `limit` values of one kind, or all of them, and the way to choose another. */
export const useLabSeries = (
  initial: LabKind | null,
  limit?: number,
): [Query<LabSeries>, (kind: LabKind) => void] => {
  const [kind, setKind] = useState(initial);
  return [useQuery(useCallback((db) => loadLabSeries(db, kind, limit), [kind, limit])), setKind];
};
