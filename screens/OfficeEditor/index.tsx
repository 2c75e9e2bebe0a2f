import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const OfficeEditorScreen = (): ReactElement => <Page title="OfficeEditor">{null}</Page>;
