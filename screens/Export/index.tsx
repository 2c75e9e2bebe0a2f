import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ExportScreen = (): ReactElement => <Page title="Export">{null}</Page>;
