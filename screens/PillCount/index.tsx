import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PillCountScreen = (): ReactElement => <Page title="PillCount">{null}</Page>;
