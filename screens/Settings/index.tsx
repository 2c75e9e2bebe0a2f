import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const SettingsScreen = (): ReactElement => <Page title="Settings">{null}</Page>;
