import { type ReactElement, useCallback } from 'react';
import { Gone } from '@/components/Gone';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { type ActivityRecord, readActivity } from '@/db/activityRecord';
import { partners } from '@/db/tables';
import type { Db } from '@/db/sql';
import { useQuery } from '@/hooks/useQuery';
import { readClock } from '@/services/clock';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';
import { ActivityForm } from './components/ActivityForm';
import { type ActivityValues, newValues, storedValues } from './values';

type Start = { stored: ActivityRecord | null; initial: ActivityValues };

export const ActivityEditorScreen = ({ route }: ScreenProps<'ActivityEditor'>): ReactElement => {
  const { id, day, partnerId } = route.params ?? {};
  const query = useQuery(
    useCallback(
      async (db: Db): Promise<Start | null> => {
        if (id) {
          const stored = await readActivity(db, id);
          return stored && { stored, initial: storedValues(stored) };
        }
        const partner = partnerId ? await partners.first(db, 'WHERE id = ?', [partnerId]) : null;
        return { stored: null, initial: newValues(readClock(), day, partner) };
      },
      [id, day, partnerId],
    ),
  );
  const title = t(id ? 'activities.editor.edit' : 'activities.new');

  return query.data ? (
    <ActivityForm key={id} title={title} {...query.data} />
  ) : (
    <Page title={title}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
};
