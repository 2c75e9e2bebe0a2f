import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const LabValuesScreen = (): ReactElement => <Page title="LabValues">{null}</Page>;
