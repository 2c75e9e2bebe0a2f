import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ProfileScreen = (): ReactElement => <Page title="Profile">{null}</Page>;
