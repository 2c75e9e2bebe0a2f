import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { findsDamage } from '@/services/database';
import type { Problem } from '@/services/database/problem';
import { t } from '@/services/i18n';
import { useApp } from '@/store/app';
import { launch } from '@/store/erase';
import type { Tone } from '@/theme';
import { Button } from '../Button';
import type { Icon } from '../icons';
import { askToErase } from './askToErase';
import { Notice } from './Notice';

/** Starting again is offered only where it can help. */
const LOOKS: Record<Problem, { icon: Icon; tone: Tone; erasable: boolean }> = {
  missingKey: { icon: KeyRound, tone: 'danger', erasable: true },
  damaged: { icon: TriangleAlert, tone: 'danger', erasable: true },
  unknown: { icon: TriangleAlert, tone: 'caution', erasable: true },
  newer: { icon: CircleArrowUp, tone: 'caution', erasable: true },
  otherTab: { icon: AppWindow, tone: 'accent', erasable: false },
  unsupported: { icon: TriangleAlert, tone: 'caution', erasable: false },
  erasing: { icon: TriangleAlert, tone: 'danger', erasable: false },
};

const retry = (): void => {
  // A new page also gets a new SQLite worker, the newest version and the current settings.
  if (Platform.OS === 'web') return location.reload();
  useApp.setState({ startFailure: null });
  void launch();
};

type Props = { problem: Problem };

export const Recovery = ({ problem: reported }: Props): ReactElement => {
  const [damaged, setDamaged] = useState(false);
  useEffect(() => {
    if (reported === 'unknown') void findsDamage().then(setDamaged);
  }, [reported]);

  const problem = reported === 'unknown' && damaged ? 'damaged' : reported;
  const { icon, tone, erasable } = LOOKS[problem];
  const title = t(`privacy.recovery.${problem}.title`);
  useAnnouncement(title);
  return (
    <Notice icon={icon} tone={tone} title={title} body={t(`privacy.recovery.${problem}.body`)}>
      <Button label={t('common.retry')} onPress={retry} />
      {erasable && <Button kind="danger" label={t('privacy.recovery.startAgain')} onPress={askToErase} />}
    </Notice>
  );
};
