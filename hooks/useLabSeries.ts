import { useCallback, useState } from 'react';
import { type LabSeries, loadLabSeries } from '@/db/appointments';
import type { LabKind } from '@/types/health';
import { type Query, useQuery } from './useQuery';

/** The values of one kind, and the way to choose another. */
export const useLabSeries = (initial: LabKind | null): [Query<LabSeries>, (kind: LabKind) => void] => {
  const [kind, setKind] = useState(initial);
  return [useQuery(useCallback((db) => loadLabSeries(db, kind), [kind])), setKind];
};
