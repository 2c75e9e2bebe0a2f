import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ActivitiesScreen = (): ReactElement => <Page title="Activities">{null}</Page>;
