import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { readClock } from '@/services/clock';
import { updateProfile } from '@/store/profile';

export const OnboardingScreen = (): ReactElement => (
  <Page title="Onboarding" onBack={null}>
    <Button label="Continue" onPress={() => updateProfile({ onboardedAt: readClock().now })} />
  </Page>
);
