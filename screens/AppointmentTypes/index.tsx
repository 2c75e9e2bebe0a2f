import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const AppointmentTypesScreen = (): ReactElement => <Page title="AppointmentTypes">{null}</Page>;
