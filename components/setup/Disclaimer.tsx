import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { Card } from '../Card';
import { Row } from '../Row';

const POINTS = [
  ['device', Stethoscope],
  ['urgent', Siren],
  ['private', Smartphone],
] as const;

export const Disclaimer = (): ReactElement => (
  <Card rows>
    {POINTS.map(([point, icon]) => (
      <Row
        key={point}
        icon={icon}
        title={t(`onboarding.disclaimer.${point}.title`)}
        detail={t(`onboarding.disclaimer.${point}.body`)}
      />
    ))}
  </Card>
);
