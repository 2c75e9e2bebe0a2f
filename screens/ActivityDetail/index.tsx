import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ActivityDetailScreen = (): ReactElement => <Page title="ActivityDetail">{null}</Page>;
