import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const HealthScreen = (): ReactElement => <Page title="Health">{null}</Page>;
