import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { isolated, peopleText } from '@/components/activities/titles';
import { Chip } from '@/components/fields/Chip';
import { Field } from '@/components/fields/Field';
import { optionalText } from '@/components/fields/FormText';
import { TextField } from '@/components/fields/TextField';
import { Loaded } from '@/components/Loaded';
import { Wrap } from '@/components/Wrap';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { usePartnerSearch } from '@/hooks/usePartnerSearch';
import { searchKey } from '@/rules/text';
import { t } from '@/services/i18n';
import type { Participant } from '@/types/diary';
import { type ActivityValues, participantOf } from '../values';

const STRANGER: Participant = { partnerId: null, name: null, trusted: false, hivStatus: 'unknown' };

const chipLabel = (person: Participant): string => {
  const name = peopleText([person]);
  if (person.trusted) return t('activities.picker.trusted', { name });
  return person.partnerId === null && person.name !== null ? t('activities.picker.new', { name }) : name;
};

/** A name that is typed and not picked must not be dropped in silence: it may be the one untrusted partner. */
const checkSearch = (text: string, { solo }: ActivityValues): string | undefined =>
  solo || text.trim() === '' ? undefined : t('activities.picker.unpicked');

type Props = { control: Control<ActivityValues> };

export const PartnerPicker = ({ control }: Props): ReactElement => {
  const { value: chosen, onChange: choose } = useController({ control, name: 'participants' }).field;
  const {
    field: { ref, value: search, onChange: setSearch },
    fieldState,
  } = useController({ control, name: 'partnerSearch', rules: { validate: checkSearch } });
  const query = usePartnerSearch(search);

  const offered = (query.data?.found ?? []).map(participantOf);
  // A chip keeps its place when it is picked, so that a second tap never lands on someone else.
  const people = [
    ...offered.map((person) => chosen.find(({ partnerId }) => partnerId === person.partnerId) ?? person),
    ...chosen.filter((person) => !offered.some(({ partnerId }) => partnerId === person.partnerId)),
  ];
  const typed = search.trim();
  const tooLong = optionalText(MAX_NAME_LENGTH)(typed);
  const isNew =
    query.data?.search === search &&
    typed !== '' &&
    !tooLong &&
    !people.some(({ name }) => name !== null && searchKey(name) === searchKey(typed));

  const add = (person: Participant): void => {
    choose([...chosen, person]);
    setSearch('');
  };

  return (
    <>
      <Field
        label={t('activities.partners')}
        hint={chosen.length === 0 ? t('activities.picker.nobody') : undefined}
      >
        <Wrap role="group" aria-label={t('activities.partners')}>
          {people.map((person, index) => {
            const selected = chosen.includes(person);
            return (
              <Chip
                key={person.partnerId ?? index}
                role="checkbox"
                label={chipLabel(person)}
                selected={selected}
                onPress={() => (selected ? choose(chosen.filter((other) => other !== person)) : add(person))}
              />
            );
          })}
          {isNew ? (
            <Chip
              icon={Plus}
              label={t('activities.picker.add', { name: isolated(typed) })}
              onPress={() => add({ ...STRANGER, name: typed })}
            />
          ) : (
            <Chip
              icon={Plus}
              label={t('activities.picker.addUnknown')}
              onPress={() => choose([...chosen, { ...STRANGER }])}
            />
          )}
        </Wrap>
        {query.failed && <Loaded query={query}>{() => null}</Loaded>}
      </Field>
      <TextField
        ref={ref}
        label={t('activities.picker.search')}
        placeholder={t('activities.picker.name')}
        autoCapitalize="words"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => isNew && add({ ...STRANGER, name: typed })}
        error={tooLong ?? fieldState.error?.message}
      />
    </>
  );
};
