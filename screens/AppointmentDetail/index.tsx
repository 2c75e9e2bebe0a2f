import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const AppointmentDetailScreen = (): ReactElement => <Page title="AppointmentDetail">{null}</Page>;
