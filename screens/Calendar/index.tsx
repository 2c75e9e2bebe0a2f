import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export const CalendarScreen = (): ReactElement => <Page title="Calendar">{null}</Page>;
