import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Lead } from '@/components/setup/Lead';
import { t } from '@/services/i18n';
import { setPreferences, usePreferences } from '@/store/preferences';
import { ACTIVITY_FIELDS } from '@/types/preferences';

export const ActivityFields = (): ReactElement => {
  const hidden = usePreferences(({ hiddenActivityFields }) => hiddenActivityFields);
  return (
    <>
      <Card rows>
        {ACTIVITY_FIELDS.map((field) => (
          <ToggleRow
            key={field}
            title={t(`settings.fields.names.${field}`)}
            detail={field === 'condom' ? t('settings.fields.condom') : null}
            value={!hidden.includes(field)}
            onChange={(shown) =>
              setPreferences({
                hiddenActivityFields: shown ? hidden.filter((other) => other !== field) : [...hidden, field],
              })
            }
          />
        ))}
      </Card>
      <Lead small text={t('settings.fields.note')} />
    </>
  );
};
