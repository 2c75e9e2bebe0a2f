import type { ReactElement } from 'react';
import type { Query } from '@/hooks/useQuery';
import { Loaded } from '../Loaded';
import { Page } from '../Page';
import { Gone } from '../Gone';

type Props<T> = { title: string; query: Query<T | null>; children: (record: T) => ReactElement };

/** Holds a form back until the record that it edits has been read. */
export const EditorGate = <T,>({ title, query, children }: Props<T>): ReactElement =>
  query.data ? (
    children(query.data)
  ) : (
    <Page title={title}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
