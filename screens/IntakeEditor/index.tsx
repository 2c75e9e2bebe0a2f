import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const IntakeEditorScreen = (): ReactElement => <Page title="IntakeEditor">{null}</Page>;
