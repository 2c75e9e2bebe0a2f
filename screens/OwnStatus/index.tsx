import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const OwnStatusScreen = (): ReactElement => <Page title="OwnStatus">{null}</Page>;
