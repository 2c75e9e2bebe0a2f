import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PartnerDetailScreen = (): ReactElement => <Page title="PartnerDetail">{null}</Page>;
