import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import type { KinkChoice } from '@/types/kinks';
import { isolated } from '../activities/titles';
import { Badge } from '../Badge';
import { Wrap } from '../Wrap';

type Props = { kinks: KinkChoice[] };

export const KinkBadges = ({ kinks }: Props): ReactElement => (
  <Wrap>
    {kinks.map(({ term, who }) => (
      <Badge key={term} tone="accent" label={t(`kinks.badge.${who}`, { term: isolated(term) })} />
    ))}
  </Wrap>
);
