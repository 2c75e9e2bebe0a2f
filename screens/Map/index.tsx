import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const MapScreen = (): ReactElement => <Page title="Map">{null}</Page>;
