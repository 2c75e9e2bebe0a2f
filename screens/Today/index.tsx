import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const TodayScreen = (): ReactElement => <Page title="Today">{null}</Page>;
