import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/fields/Choices';
import { DateField } from '@/components/fields/DateTimeFields';
import { TextField } from '@/components/fields/TextField';
import { KinkFilter } from '@/components/kinks/KinkFilter';
import { useToday } from '@/hooks/useFormat';
import { usePartnerSearch } from '@/hooks/usePartnerSearch';
import { startOfMonth } from '@/rules/time';
import { t } from '@/services/i18n';
import { countActive, type Filters, NO_FILTERS } from '../filters';

type FieldProps<Value> = { value: Value; onChange: (value: Value) => void };

const PartnerFilter = ({ value, onChange }: FieldProps<Filters['partner']>): ReactElement => {
  const [search, setSearch] = useState('');
  const found = usePartnerSearch(search).data?.found ?? [];
  const offered = value && !found.some(({ id }) => id === value.id) ? [value, ...found] : found;
  return (
    <>
      <ChipChoice
        label={t('activities.filter.partner')}
        options={[
          { value: null, label: t('activities.filter.anyone') },
          ...offered.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value?.id ?? null}
        onChange={(chosen) => onChange(offered.find(({ id }) => id === chosen) ?? null)}
      />
      <TextField label={t('activities.filter.search')} value={search} onChangeText={setSearch} />
    </>
  );
};

const DaysFilter = ({ value, onChange }: FieldProps<Filters['days']>): ReactElement => {
  const today = useToday();
  const backwards = (value?.first ?? -Infinity) > (value?.last ?? Infinity);
  return (
    <>
      <ChipChoice
        label={t('activities.filter.dates')}
        options={[
          { value: false, label: t('activities.filter.anyTime') },
          { value: true, label: t('activities.filter.range') },
        ]}
        value={value !== null}
        onChange={(limited) =>
          onChange(limited ? (value ?? { first: startOfMonth(today), last: today }) : null)
        }
      />
      {value && (
        <>
          <DateField
            label={t('activities.filter.from')}
            value={value.first}
            onChange={(first) => onChange({ ...value, first })}
          />
          <DateField
            label={t('activities.filter.to')}
            value={value.last}
            onChange={(last) => onChange({ ...value, last })}
            error={backwards ? t('activities.filter.backwards') : undefined}
          />
        </>
      )}
    </>
  );
};

type Props = FieldProps<Filters> & { onDone: () => void };

/** Each change applies at once. */
export const FilterPanel = ({ value, onChange, onDone }: Props): ReactElement => (
  <Card>
    <ChipChoice
      label={t('activities.type')}
      options={[
        { value: null, label: t('activities.filter.all') },
        { value: false, label: t('activities.partnered') },
        { value: true, label: t('activities.solo') },
      ]}
      value={value.solo}
      onChange={(solo) => onChange({ ...value, solo, partner: solo ? null : value.partner })}
    />
    {!value.solo && (
      <PartnerFilter value={value.partner} onChange={(partner) => onChange({ ...value, partner })} />
    )}
    <DaysFilter value={value.days} onChange={(days) => onChange({ ...value, days })} />
    <KinkFilter value={value.kink} onChange={(kink) => onChange({ ...value, kink })} />
    <Button label={t('common.done')} onPress={onDone} />
    <Button
      kind="plain"
      label={t('activities.filter.clear')}
      disabled={countActive(value) === 0}
      onPress={() => onChange(NO_FILTERS)}
    />
  </Card>
);
