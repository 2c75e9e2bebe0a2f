import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const RestoreScreen = (): ReactElement => <Page title="Restore">{null}</Page>;
