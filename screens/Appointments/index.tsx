import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const AppointmentsScreen = (): ReactElement => <Page title="Appointments">{null}</Page>;
