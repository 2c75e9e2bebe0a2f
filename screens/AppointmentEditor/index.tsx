import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const AppointmentEditorScreen = (): ReactElement => <Page title="AppointmentEditor">{null}</Page>;
