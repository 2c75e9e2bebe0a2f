import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ActivityEditorScreen = (): ReactElement => <Page title="ActivityEditor">{null}</Page>;
