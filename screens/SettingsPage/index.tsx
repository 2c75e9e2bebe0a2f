import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';
import { About } from './components/About';
import { ActivityFields } from './components/ActivityFields';
import { Appearance } from './components/Appearance';
import { Discreet } from './components/Discreet';
import { TabArrangement } from './components/TabArrangement';

const PAGES = {
  appearance: Appearance,
  tabs: TabArrangement,
  discreet: Discreet,
  fields: ActivityFields,
  about: About,
};

export const SettingsPageScreen = ({ route }: ScreenProps<'SettingsPage'>): ReactElement => {
  const { page } = route.params;
  const Content = PAGES[page];
  return (
    <Page title={t(`settings.${page}.title`)}>
      <Content />
    </Page>
  );
};
