import { useCallback } from 'react';
import { recentPartners } from '@/db/partners';
import { type Query, useQuery } from './useQuery';
import type { Partner } from '@/types/diary';

const OFFERED = 8;

/** A few partners to offer as chips, with the text that they answer, which lags while the user types. */
export const usePartnerSearch = (search: string): Query<{ search: string; found: Partner[] }> =>
  useQuery(
    useCallback(async (db) => ({ search, found: await recentPartners(db, search, OFFERED) }), [search]),
  );
