import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import { AppText } from '../AppText';
import { ErrorText } from '../fields/Field';

type Props = { percent: number | null; failure: string | null; children: ReactNode };

/** A job's progress while it runs; otherwise why it failed, over its buttons. */
export const TaskFooter = ({ percent, failure, children }: Props): ReactElement => {
  const styles = useStyles();
  if (percent === null) {
    return (
      <>
        <ErrorText message={failure} />
        {children}
      </>
    );
  }
  return (
    <>
      <AppText variant="label" tabular centered>
        {t('backup.progress', { percent })}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('backup.working')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.line },
  fill: { height: 8, backgroundColor: colors.accent },
}));
