import type { ReactElement } from 'react';
import { usedKinks } from '@/db/kinks';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { KINK_SIDES, type KinkMatch } from '@/types/kinks';
import { ChipChoice } from '../fields/Choices';
import { Segments } from '../fields/Segments';
import { Loaded } from '../Loaded';

type Props = { value: KinkMatch | null; onChange: (value: KinkMatch | null) => void };

/** Picks one of the terms in use, and whose it must be. It queries, so it belongs on a screen and not in a sheet. */
export const KinkFilter = ({ value, onChange }: Props): ReactElement => (
  <Loaded query={useQuery(usedKinks)}>
    {(used) => (
      <>
        <ChipChoice
          label={t('kinks.filter.label')}
          hint={used.length === 0 ? t('kinks.filter.none') : undefined}
          options={[
            { value: null, label: t('kinks.filter.any') },
            ...used.map(({ term, termKey }) => ({ value: termKey, label: term })),
          ]}
          value={value?.termKey ?? null}
          onChange={(termKey) =>
            onChange(termKey === null ? null : { termKey, side: value?.side ?? 'either' })
          }
        />
        {value && (
          <Segments
            label={t('kinks.filter.side')}
            options={KINK_SIDES.map((side) => ({ value: side, label: t(`kinks.who.${side}`) }))}
            value={value.side}
            onChange={(side) => onChange({ ...value, side })}
          />
        )}
      </>
    )}
  </Loaded>
);
