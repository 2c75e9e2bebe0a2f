import { useCallback, useEffect, useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Db } from '@/db/sql';
import { useApp } from '@/store/app';
import { type Query, useQuery } from './useQuery';

/** One screenful comes first, so that a long list appears as fast as a short one. The rest of its page follows. */
const FIRST_PAGE = 6;
const REST_DELAY = 100;
const PAGE_SIZE = 30;

/** Reads up to `limit` matching rows that follow `after`. */
type List<Filter, Row> = (db: Db, filter: Filter, limit: number, after?: Row) => Promise<Row[]>;

/** Reads the first `count` rows: only the new ones, unless there has been a write since the last read. */
const pageReader = <Filter, Row>(
  list: List<Filter, Row>,
  filter: Filter,
): ((db: Db, count: number) => Promise<Row[]>) => {
  let known: { revision: number; rows: Row[] } | null = null;
  return async (db, count) => {
    const { revision } = useApp.getState();
    const kept = known?.revision === revision ? known.rows.slice(0, count) : [];
    const rows = [...kept, ...(await list(db, filter, count - kept.length, kept.at(-1)))];
    known = { revision, rows };
    return rows;
  };
};

/** The matching rows, a page at a time. The filter is compared by value. */
export const usePages = <Filter, Row>(
  list: List<Filter, Row>,
  filter: Filter,
): { query: Query<Row[]>; onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void } => {
  const key = JSON.stringify(filter);
  const read = useMemo(() => pageReader(list, JSON.parse(key) as Filter), [list, key]);
  const [asked, setAsked] = useState({ read, count: FIRST_PAGE });
  const count = asked.read === read ? asked.count : FIRST_PAGE;
  const query = useQuery(useCallback((db) => read(db, count), [read, count]));
  // A screenful may not scroll, and then the list would never ask for more.
  const hasRest = count === FIRST_PAGE && query.data?.length === FIRST_PAGE;
  useEffect(() => {
    if (!hasRest) return;
    const timer = setTimeout(() => setAsked({ read, count: PAGE_SIZE }), REST_DELAY);
    return () => clearTimeout(timer);
  }, [hasRest, read]);
  // `onEndReached` fires once per content length, so a call that is missed would end the list for good.
  const onScroll = ({ nativeEvent: scroll }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const nearEnd = scroll.contentSize.height - scroll.contentOffset.y < 3 * scroll.layoutMeasurement.height;
    if (nearEnd && query.data?.length === count) setAsked({ read, count: count + PAGE_SIZE });
  };
  return { query, onScroll };
};
