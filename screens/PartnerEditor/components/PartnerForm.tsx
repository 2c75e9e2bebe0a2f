import { type ReactElement, useCallback } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { ChipChoice } from '@/components/fields/Choices';
import { FormText, optionalText, requiredText } from '@/components/fields/FormText';
import { KinkEditor } from '@/components/kinks/KinkEditor';
import { Page } from '@/components/Page';
import { genderOptions, statusOptions } from '@/components/partners/wording';
import { usePhotoPicking } from '@/components/photos/usePhotoPicking';
import { SaveFooter } from '@/components/SaveFooter';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { hasNamesake, type PartnerRecord } from '@/db/partners';
import { useEditor } from '@/hooks/useEditor';
import { useQuery } from '@/hooks/useQuery';
import { textOrNull } from '@/rules/text';
import { t } from '@/services/i18n';
import { savePartner } from '@/store/partners';
import { Refusal } from '@/store/refusal';
import { PhotosField } from './PhotosField';
import { TrustField } from './TrustField';

type Values = Pick<PartnerRecord, 'name' | 'gender' | 'hivStatus' | 'trusted' | 'kinks' | 'photos'> & {
  notes: string;
};

const valuesOf = (saved: PartnerRecord | null): Values => ({
  name: saved?.name ?? '',
  gender: saved?.gender ?? 'undisclosed',
  hivStatus: saved?.hivStatus ?? 'unknown',
  trusted: saved?.trusted ?? false,
  notes: saved?.info ?? '',
  kinks: saved?.kinks ?? [],
  photos: saved?.photos ?? [],
});

/** Two partners may share a name, but picking the wrong one can hide a warning, so the field points it out. */
const NameField = ({ control, id }: { control: Control<Values>; id: string | undefined }): ReactElement => {
  const name = useWatch({ control, name: 'name' });
  const { data: shared } = useQuery(useCallback((db) => hasNamesake(db, name, id), [name, id]));
  return (
    <FormText
      control={control}
      name="name"
      label={t('partners.name')}
      hint={t(shared ? 'partners.namesake' : 'partners.nameHint')}
      autoCapitalize="words"
      check={requiredText(MAX_NAME_LENGTH)}
    />
  );
};

export const PartnerForm = ({ saved }: { saved: PartnerRecord | null }): ReactElement => {
  const picker = usePhotoPicking();
  const editor = useEditor<Values>({
    defaultValues: valuesOf(saved),
    save: async ({ notes, ...values }) => {
      if (picker.picking) throw new Refusal(t('photos.stillPreparing'));
      await savePartner({ ...values, id: saved?.id, info: textOrNull(notes) });
    },
  });
  const { control } = editor.form;
  const hivStatus = useWatch({ control, name: 'hivStatus' });

  return (
    <Page title={t(saved ? 'partners.edit' : 'partners.new')} footer={<SaveFooter editor={editor} />}>
      <NameField control={control} id={saved?.id} />
      <Controller
        control={control}
        name="hivStatus"
        render={({ field: { value, onChange } }) => (
          <ChipChoice
            label={t('partners.status')}
            options={statusOptions()}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="trusted"
        render={({ field: { value, onChange } }) => (
          <TrustField saved={saved} hivStatus={hivStatus} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field: { value, onChange } }) => (
          <ChipChoice
            label={t('partners.gender')}
            options={genderOptions()}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field: { value, onChange } }) => (
          <PhotosField value={value} onChange={onChange} picker={picker} />
        )}
      />
      <Controller
        control={control}
        name="kinks"
        render={({ field: { value, onChange } }) => <KinkEditor value={value} onChange={onChange} />}
      />
      <FormText
        control={control}
        name="notes"
        label={t('partners.notes')}
        multiline
        check={optionalText(MAX_NOTES_LENGTH)}
      />
    </Page>
  );
};
