import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Query } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { useTheme } from '@/theme';
import { SPACE } from '@/theme/tokens';
import { EmptyState } from './EmptyState';

type Props<T> = { query: Query<T>; children: (data: T) => ReactNode };

/** Draws a query's answer, or its loading or error state. */
export const Loaded = <T,>({ query, children }: Props<T>): ReactElement => {
  const { colors } = useTheme();
  if (query.failed) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.loadFailed.title')}
        body={t('common.loadFailed.body')}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  }
  if (query.data === undefined)
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.loading} />
    );
  return <>{children(query.data)}</>;
};

const styles = StyleSheet.create({ loading: { padding: SPACE.xl } });
