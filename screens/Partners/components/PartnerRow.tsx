import { memo, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { TrustedBadge } from '@/components/partners/TrustedBadge';
import { historyText } from '@/components/partners/wording';
import { Avatar } from '@/components/photos/Avatar';
import { Row } from '@/components/Row';
import type { PartnerSummary } from '@/db/partners';
import { useFormat, useZone } from '@/hooks/useFormat';

type Props = { partner: PartnerSummary; onOpen: (id: string) => void };

/** It leaves out the HIV status, which a glance over the shoulder should not learn from a list. */
export const PartnerRow = memo(function PartnerRow({ partner, onOpen }: Props): ReactElement {
  return (
    <Card rows>
      <Row
        leading={<Avatar path={partner.photoPath} name={partner.name} size={48} />}
        title={partner.name}
        detail={historyText(partner, useFormat(), useZone())}
        trailing={partner.trusted ? <TrustedBadge /> : null}
        onPress={() => onOpen(partner.id)}
      />
    </Card>
  );
});
