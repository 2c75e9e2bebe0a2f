import { type ReactElement, useCallback } from 'react';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Gone } from '@/components/Gone';
import { readPartnerRecord } from '@/db/partners';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import type { ScreenProps } from '@/types/navigation';
import { PartnerForm } from './components/PartnerForm';

const SavedPartner = ({ id }: { id: string }): ReactElement => {
  const query = useQuery(useCallback((db) => readPartnerRecord(db, id), [id]));
  if (query.data) return <PartnerForm saved={query.data} />;
  return (
    <Page title={t('partners.edit')}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
};

export const PartnerEditorScreen = ({ route }: ScreenProps<'PartnerEditor'>): ReactElement =>
  route.params?.id ? <SavedPartner id={route.params.id} /> : <PartnerForm saved={null} />;
