import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { OWN_HIV_STATUSES, type OwnHivStatus } from '@/types/profile';
import { RowChoice } from '../fields/Choices';
import { Lead } from './Lead';

type Props = { value: OwnHivStatus; onChange: (status: OwnHivStatus) => void };

export const StatusChoice = (props: Props): ReactElement => (
  <>
    <Lead text={t('status.lead')} />
    <RowChoice
      {...props}
      label={t('status.title')}
      options={OWN_HIV_STATUSES.map((value) => ({
        value,
        label: t(`status.options.${value}.label`),
        detail: t(`status.options.${value}.detail`),
      }))}
    />
  </>
);
