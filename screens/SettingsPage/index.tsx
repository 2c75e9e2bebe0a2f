import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const SettingsPageScreen = (): ReactElement => <Page title="SettingsPage">{null}</Page>;
