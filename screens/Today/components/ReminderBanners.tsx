import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { SurfaceBanners } from '@/components/surfaces/SurfaceBanners';
import { t } from '@/services/i18n';
import { useApp } from '@/store/app';
import { attempt } from '@/store/feedback';
import { wake } from '@/store/lifecycle';
import { allowNotifications, remindersFireWhileClosed } from '@/store/notifications';
import type { NotificationPermission } from '@/types/reminder';

type Missing = Exclude<NotificationPermission, 'granted'>;

const wordingFor = (permission: Missing): { body: string; remedy?: string } => {
  if (permission === 'unavailable') return { body: t('today.reminders.unavailable') };
  if (permission === 'undetermined')
    return { body: t('today.reminders.undetermined'), remedy: t('today.reminders.allow') };
  return remindersFireWhileClosed()
    ? { body: t('today.reminders.denied'), remedy: t('today.reminders.openSettings') }
    : { body: t('today.reminders.deniedBrowser'), remedy: t('today.reminders.checkAgain') };
};

const PermissionBanner = ({ permission }: { permission: Missing }): ReactElement => {
  const { body, remedy } = wordingFor(permission);
  return (
    <Banner
      tone="caution"
      icon={BellOff}
      title={t('today.reminders.off')}
      body={body}
      action={remedy ? { label: remedy, onPress: () => void attempt(allowNotifications) } : undefined}
    />
  );
};

/** Every reason why a reminder may not come. */
export const ReminderBanners = (): ReactElement => {
  const permission = useApp(({ notificationPermission }) => notificationPermission);
  const failed = useApp(({ remindersFailed }) => remindersFailed);
  return (
    <>
      {permission !== null && permission !== 'granted' && <PermissionBanner permission={permission} />}
      {failed && (
        <Banner
          announced
          tone="caution"
          title={t('today.reminders.failed')}
          body={t('today.reminders.failedBody')}
          action={{ label: t('common.retry'), onPress: () => void wake() }}
        />
      )}
      <SurfaceBanners />
      {permission === 'granted' && !remindersFireWhileClosed() && (
        <AppText variant="caption" color="muted" centered>
          {t('today.reminders.browser')}
        </AppText>
      )}
    </>
  );
};
