import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/fields/Chip';
import { ChipChoice } from '@/components/fields/Choices';
import { TextField } from '@/components/fields/TextField';
import { KinkFilter } from '@/components/kinks/KinkFilter';
import { TRUST_ICON } from '@/components/partners/TrustedBadge';
import { genderOptions, statusOptions } from '@/components/partners/wording';
import { Wrap } from '@/components/Wrap';
import type { PartnerFilter } from '@/db/partners';
import { t } from '@/services/i18n';
import { SPACE } from '@/theme/tokens';

type Props = { value: PartnerFilter; onChange: (filter: PartnerFilter) => void };

export const PartnerFilters = ({ value, onChange }: Props): ReactElement => {
  const [open, setOpen] = useState(false);
  const { search = '', ...criteria } = value;
  const count = Object.values(criteria).filter((criterion) => criterion !== undefined).length;
  const change = (changes: PartnerFilter): void => onChange({ ...value, ...changes });
  const any = { value: undefined, label: t('partners.list.any') };
  return (
    <View style={styles.filters}>
      <TextField
        label={t('partners.list.search')}
        inputMode="search"
        clearButtonMode="while-editing"
        value={search}
        onChangeText={(text) => change({ search: text })}
      />
      <Wrap>
        <Chip
          role="checkbox"
          icon={TRUST_ICON}
          label={t('partners.trust.label')}
          selected={value.trusted === true}
          onPress={() => change({ trusted: value.trusted ? undefined : true })}
        />
        <Chip
          icon={ListFilter}
          label={t(
            open
              ? 'partners.list.hideFilters'
              : count > 0
                ? 'partners.list.filtersOn'
                : 'partners.list.filters',
            { count },
          )}
          selected={count > 0}
          onPress={() => setOpen(!open)}
        />
        {count > 0 && <Chip icon={X} label={t('partners.list.clear')} onPress={() => onChange({ search })} />}
      </Wrap>
      {open && (
        <Card>
          <ChipChoice
            label={t('partners.list.trust')}
            options={[
              any,
              { value: true, label: t('partners.trust.label') },
              { value: false, label: t('partners.trust.untrusted') },
            ]}
            value={value.trusted}
            onChange={(trusted) => change({ trusted })}
          />
          <ChipChoice
            label={t('partners.status')}
            options={[any, ...statusOptions()]}
            value={value.hivStatus}
            onChange={(hivStatus) => change({ hivStatus })}
          />
          <ChipChoice
            label={t('partners.gender')}
            options={[any, ...genderOptions()]}
            value={value.gender}
            onChange={(gender) => change({ gender })}
          />
          <KinkFilter value={value.kink ?? null} onChange={(kink) => change({ kink: kink ?? undefined })} />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ filters: { gap: SPACE.md, marginBottom: SPACE.xs } });
