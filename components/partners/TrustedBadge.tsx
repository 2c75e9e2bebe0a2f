import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { Badge } from '../Badge';

/** Not a shield, and not green: those mean "protected". */
export const TRUST_ICON = HeartHandshake;

export const TrustedBadge = (): ReactElement => <Badge icon={TRUST_ICON} label={t('partners.trust.label')} />;
