import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { FormText, type TextCheck, wholeNumber } from '@/components/fields/FormText';
import { RECORD_ICONS } from '@/components/icons';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { SaveFooter } from '@/components/SaveFooter';
import { MAX_PILL_COUNT } from '@/constants/limits';
import { useEditor } from '@/hooks/useEditor';
import { parseWholeNumber } from '@/rules/text';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { showSnack } from '@/store/feedback';
import { addRefill, correctPillCount, deleteRefill } from '@/store/medications';
import { requireFound } from '@/store/refusal';
import type { MedicationKind } from '@/types/medication';
import type { ScreenProps } from '@/types/navigation';

const pillsText = (count: number): { pills: string } => ({ pills: t('common.pills', { count }) });

const refill = async (medication: MedicationKind, pills: number): Promise<void> => {
  const id = await addRefill(medication, pills);
  showSnack({ message: t('intake.count.refilled', pillsText(pills)), undo: () => deleteRefill(id) });
};

const correct = async (medication: MedicationKind, pills: number): Promise<void> => {
  await correctPillCount(medication, pills);
  showSnack({ message: t('intake.count.corrected', pillsText(pills)) });
};

const fitsBeside =
  (pillsLeft: number): TextCheck =>
  (text) =>
    wholeNumber(1, MAX_PILL_COUNT)(text) ??
    (pillsLeft + (parseWholeNumber(text) ?? 0) > MAX_PILL_COUNT
      ? t('intake.count.tooMany', { max: MAX_PILL_COUNT })
      : undefined);

export const PillCountScreen = ({ route }: ScreenProps<'PillCount'>): ReactElement => {
  const { medication, action } = route.params;
  const refilling = action === 'refill';
  const { pillsLeft = 0, refillSize = 0 } = useEvaluated(({ records }) => records.regimens[medication]) ?? {};
  const editor = useEditor({
    defaultValues: { pills: String(refilling ? refillSize : pillsLeft) },
    save: ({ pills }) => (refilling ? refill : correct)(medication, requireFound(parseWholeNumber(pills))),
  });
  const { control } = editor.form;
  const typed = parseWholeNumber(useWatch({ control, name: 'pills' }));
  const total = typed ? t('intake.count.total', pillsText(pillsLeft + typed)) : undefined;

  return (
    <Page
      title={t(`intake.count.${action}`, { name: t(`common.medication.${medication}`) })}
      footer={<SaveFooter editor={editor} />}
    >
      <Card rows>
        <Row
          icon={RECORD_ICONS[medication]}
          title={pillsText(pillsLeft).pills}
          detail={t('intake.count.now')}
        />
      </Card>
      <Card>
        <FormText
          control={control}
          name="pills"
          label={t(refilling ? 'intake.count.added' : 'intake.count.left')}
          hint={refilling ? total : t('intake.count.correctHint')}
          inputMode="numeric"
          selectTextOnFocus
          check={refilling ? fitsBeside(pillsLeft) : wholeNumber(0, MAX_PILL_COUNT)}
          onSubmitEditing={editor.submit}
        />
      </Card>
    </Page>
  );
};
