import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { RECORD_ICONS } from '@/components/icons';
import { Page } from '@/components/Page';
import { Wrap } from '@/components/Wrap';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useToday } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { useEvaluated } from '@/store/app';
import { DoseCard } from './components/DoseCard';
import { PressBanner } from './components/PressBanner';
import { ReminderBanners } from './components/ReminderBanners';
import { WarningBanners } from './components/WarningBanners';
import { WeekStrip } from './components/WeekStrip';
import { ZoneBanner } from './components/ZoneBanner';

/** What bears on the next pill stands above the cards, and housekeeping below them. */
export const TodayScreen = (): ReactElement => {
  const navigation = useNavigation();
  const today = useToday();
  const painted = useAfterPaint();
  const kinds = useEvaluated(useShallow(({ situation }) => situation.standings.map(({ kind }) => kind)));
  const addMedication = (): void => navigation.navigate('MedicationSetup');
  // ART and PrEP are not set up together, so two medications are all there can be.
  const roomForMore = kinds.length === 1;

  return (
    <Page
      title={dayText(today, 'monthLong')}
      actions={
        // Up here, because a floating button would lie over a card's Confirm.
        <Wrap>
          <Button
            compact
            kind="secondary"
            icon={Plus}
            label={t('today.logSex')}
            onPress={() => navigation.navigate('ActivityEditor')}
          />
          <IconButton
            icon={Settings}
            label={t('today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Wrap>
      }
      top={<WeekStrip />}
    >
      <WarningBanners />
      <PressBanner />
      {painted && <ZoneBanner />}
      {kinds.map((kind) => (
        <DoseCard key={kind} kind={kind} />
      ))}
      {kinds.length === 0 && (
        <Card>
          <EmptyState
            icon={RECORD_ICONS.art}
            title={t('today.empty.title')}
            body={t('today.empty.body')}
            action={{ label: t('today.addMedication'), onPress: addMedication }}
          />
        </Card>
      )}
      <ReminderBanners />
      {roomForMore && (
        <Button kind="plain" icon={Plus} label={t('today.addAnother')} onPress={addMedication} />
      )}
    </Page>
  );
};
