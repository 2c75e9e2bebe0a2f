import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PrivacyScreen = (): ReactElement => <Page title="Privacy">{null}</Page>;
