import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PlaceDetailScreen = (): ReactElement => <Page title="PlaceDetail">{null}</Page>;
