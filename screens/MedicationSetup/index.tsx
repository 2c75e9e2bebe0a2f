import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const MedicationSetupScreen = (): ReactElement => <Page title="MedicationSetup">{null}</Page>;
