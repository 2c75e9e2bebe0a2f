import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const ProfileEditorScreen = (): ReactElement => <Page title="ProfileEditor">{null}</Page>;
