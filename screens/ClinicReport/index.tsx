import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ClinicReportScreen = (): ReactElement => <Page title="ClinicReport">{null}</Page>;
