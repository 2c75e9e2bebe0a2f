import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PartnersScreen = (): ReactElement => <Page title="Partners">{null}</Page>;
