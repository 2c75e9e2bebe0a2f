import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const PartnerEditorScreen = (): ReactElement => <Page title="PartnerEditor">{null}</Page>;
