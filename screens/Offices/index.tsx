import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const OfficesScreen = (): ReactElement => <Page title="Offices">{null}</Page>;
