import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipChoice, RowChoice } from '@/components/fields/Choices';
import { InstantField } from '@/components/fields/DateTimeFields';
import { Field } from '@/components/fields/Field';
import { FormText, wholeNumber } from '@/components/fields/FormText';
import { announceIntake } from '@/components/intakes/announce';
import { Page } from '@/components/Page';
import { SaveFooter } from '@/components/SaveFooter';
import { MAX_PILLS_PER_INTAKE } from '@/constants/limits';
import { loadRegimenAround } from '@/db/regimens';
import type { Db } from '@/db/sql';
import { useDeleteAndLeave } from '@/hooks/useDeleteAndLeave';
import { useEditor } from '@/hooks/useEditor';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { sameDose } from '@/rules/daily';
import { parseWholeNumber } from '@/rules/text';
import { readClock } from '@/services/clock';
import { readDatabase } from '@/services/database';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { ask, showSnack } from '@/store/feedback';
import { deleteIntake, restoreIntake, saveIntake } from '@/store/intakes';
import { requireFound, requirePast } from '@/store/refusal';
import type { DoseRef, Intake, MedicationKind } from '@/types/medication';
import type { Instant } from '@/types/time';
import { type EntryNote, previewEntry } from '../preview';

type Props = { kinds: MedicationKind[]; edited: Intake | null; takenAt: Instant; dose: DoseRef | null };
type Values = {
  medication: MedicationKind | null;
  takenAt: Instant | null;
  pills: string;
  named: DoseRef | null;
};

const noteWording = (note: EntryNote, format: Format): { title: string; body: string } => ({
  title: t(`intake.note.${note.kind}.title`),
  body: t(`intake.note.${note.kind}.body`, { when: 'other' in note ? format.when(note.other.takenAt) : '' }),
});

/** Resolves with false when the user stops at X2's caution. */
const store = async (values: Values, edited: Intake | null, format: Format): Promise<boolean> => {
  const medication = requireFound(values.medication);
  const takenAt = requireFound(values.takenAt);
  const pills = requireFound(parseWholeNumber(values.pills));
  const { now, zone } = readClock();
  requirePast(takenAt, now, 'takenAt');

  const regimen = requireFound(await readDatabase((db) => loadRegimenAround(db, medication, takenAt)));
  const { dose, note } = previewEntry(
    regimen,
    { edited, named: values.named, pills },
    { now: takenAt, zone },
  );
  if (note?.kind === 'doxySpacing' && takenAt !== edited?.takenAt) {
    const choices = [{ label: t('intake.logAnyway'), value: true }];
    if (!(await ask({ ...noteWording(note, format), choices }))) return false;
  }

  const intake = await saveIntake({ id: edited?.id, medication, takenAt, pills, dose });
  if (edited) showSnack({ message: t('intake.changed') });
  else announceIntake(intake, format);
  return true;
};

export const IntakeForm = ({ kinds, edited, takenAt: startsAt, dose }: Props): ReactElement => {
  const format = useFormat();
  const zone = useZone();
  const only = kinds.length === 1 ? (kinds[0] ?? null) : null;
  // Once saved, the entry would be previewed as a duplicate of itself while the screen slides away.
  const [saved, setSaved] = useState(false);
  const editor = useEditor<Values>({
    defaultValues: { medication: only, takenAt: startsAt, pills: String(edited?.pills ?? 1), named: dose },
    save: async (values) => {
      const stored = await store(values, edited, format);
      setSaved(stored);
      return stored;
    },
  });
  const { control, setValue, resetField } = editor.form;
  const [medication, takenAt, pills, named] = useWatch({
    control,
    name: ['medication', 'takenAt', 'pills', 'named'],
  });

  const { data: regimen } = useQuery(
    useCallback(
      async (db: Db) =>
        medication && takenAt !== null ? loadRegimenAround(db, medication, takenAt) : undefined,
      [medication, takenAt],
    ),
  );
  const preview =
    regimen?.kind === medication && takenAt !== null && !saved
      ? previewEntry(regimen, { edited, named, pills: parseWholeNumber(pills) }, { now: takenAt, zone })
      : null;

  // Until they are typed, the pills follow the medication and the time.
  const [pillsTyped, setPillsTyped] = useState(edited !== null);
  const usualPills = pillsTyped ? undefined : preview?.usualPills;
  useEffect(() => {
    if (usualPills) resetField('pills', { defaultValue: String(usualPills) });
  }, [usualPills, resetField]);

  const remove = useDeleteAndLeave(async () => {
    const intake = await deleteIntake(requireFound(edited).id);
    editor.leave();
    return () => restoreIntake(intake);
  }, t('intake.deleted'));

  const title = only
    ? t(edited ? 'intake.editTitleFor' : 'intake.addTitleFor', { name: t(`common.medication.${only}`) })
    : t('intake.addTitle');
  const chosen = preview?.dose;

  return (
    <Page title={title} footer={<SaveFooter editor={editor} />}>
      <Card>
        {!only && (
          <Controller
            control={control}
            name="medication"
            rules={{ required: t('intake.chooseMedication') }}
            render={({ field: { value, onChange }, fieldState }) => (
              <ChipChoice
                label={t('intake.medication')}
                options={kinds.map((kind) => ({ value: kind, label: t(`common.medication.${kind}`) }))}
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="takenAt"
          rules={{ required: t('intake.incomplete') }}
          render={({ field: { value, onChange }, fieldState }) => (
            <InstantField value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        <FormText
          control={control}
          name="pills"
          label={t('intake.pills')}
          inputMode="numeric"
          selectTextOnFocus
          check={wholeNumber(1, MAX_PILLS_PER_INTAKE)}
          onChange={() => setPillsTyped(true)}
        />
      </Card>
      {preview?.note && <Banner announced tone="caution" {...noteWording(preview.note, format)} />}
      {chosen && (
        <Field label={t('intake.dose')}>
          <RowChoice
            label={t('intake.dose')}
            options={preview.options.map((option, index) => ({
              value: index,
              label: t('intake.doseOption', { day: format.day(option.day), time: format.time(option.at) }),
              detail: option.logged ? t('intake.doseLogged') : undefined,
            }))}
            value={preview.options.findIndex((option) => sameDose(option, chosen))}
            onChange={(index) => setValue('named', preview.options[index] ?? null, { shouldDirty: true })}
          />
        </Field>
      )}
      {edited && <Button kind="danger" icon={Trash2} label={t('intake.delete')} onPress={remove} />}
    </Page>
  );
};
