import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Db } from '@/db/sql';
import { readDatabase } from '@/services/database';
import { useApp } from '@/store/app';

export type Query<T> = {
  /** Undefined until the first answer. The last answer stays while the next one loads. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
};

/**
 * Reads from the database when `load` changes, so wrap it in `useCallback`, and again after each
 * write. A screen that is out of sight waits until it is shown, so it never slows a write.
 */
export const useQuery = <T>(load: (db: Db) => Promise<T>): Query<T> => {
  const navigation = useNavigation();
  const [state, setState] = useState<Omit<Query<T>, 'retry'>>({ data: undefined, failed: false });
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    let wanted = true;
    let readAt: number | null = null;
    const read = (): void => {
      const { revision } = useApp.getState();
      if (revision === readAt || (readAt !== null && !navigation.isFocused())) return;
      readAt = revision;
      readDatabase(load).then(
        (data) => wanted && setState({ data, failed: false }),
        () => wanted && setState({ data: undefined, failed: true }),
      );
    };
    read();
    const stops = [useApp.subscribe(read), navigation.addListener('focus', read)];
    return () => {
      wanted = false;
      stops.forEach((stop) => stop());
    };
  }, [load, navigation, attempts]);

  const retry = useCallback(() => setAttempts((count) => count + 1), []);
  return { ...state, retry };
};
