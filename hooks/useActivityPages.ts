import { useCallback, useMemo, useState } from 'react';
import { type ActivityFilter, listActivities, type ListedActivity } from '@/db/activityList';
import type { Db } from '@/db/sql';
import { useApp } from '@/store/app';
import { type Query, useQuery } from './useQuery';

const PAGE_SIZE = 30;

/** Reads the first `count` rows: only the new ones, unless there has been a write since the last read. */
const pageReader = (filter: ActivityFilter): ((db: Db, count: number) => Promise<ListedActivity[]>) => {
  let known: { revision: number; rows: ListedActivity[] } | null = null;
  return async (db, count) => {
    const { revision } = useApp.getState();
    const kept = known?.revision === revision ? known.rows.slice(0, count) : [];
    const rows = [...kept, ...(await listActivities(db, filter, count - kept.length, kept.at(-1)))];
    known = { revision, rows };
    return rows;
  };
};

/** The matching activities, a page at a time. The filter is compared by value. */
export const useActivityPages = (
  filter: ActivityFilter,
): { query: Query<ListedActivity[]>; loadMore: () => void } => {
  const key = JSON.stringify(filter);
  const read = useMemo(() => pageReader(JSON.parse(key) as ActivityFilter), [key]);
  const [asked, setAsked] = useState({ read, count: PAGE_SIZE });
  const count = asked.read === read ? asked.count : PAGE_SIZE;
  const query = useQuery(useCallback((db) => read(db, count), [read, count]));
  const loadMore = (): void => {
    if (query.data?.length === count) setAsked({ read, count: count + PAGE_SIZE });
  };
  return { query, loadMore };
};
