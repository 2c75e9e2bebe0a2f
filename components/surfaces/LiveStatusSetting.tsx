import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { surfaces } from '@/services/surfaces';
import { setPreferences, usePreferences } from '@/store/preferences';
import { ToggleRow } from '../fields/ToggleRow';

/** A row for a `Card` with `rows`. */
export const LiveStatusSetting = (): ReactElement => {
  const enabled = usePreferences(({ liveStatusEnabled }) => liveStatusEnabled);
  const available = surfaces.available();
  return (
    <ToggleRow
      icon={Timer}
      title={t('surfaces.live.title')}
      detail={t(available ? 'surfaces.live.detail' : 'surfaces.live.unavailable')}
      value={enabled && available}
      disabled={!available}
      onChange={(liveStatusEnabled) => setPreferences({ liveStatusEnabled })}
    />
  );
};
