import { type ReactElement, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/fields/Choices';
import { InstantField } from '@/components/fields/DateTimeFields';
import { FormText, optionalText } from '@/components/fields/FormText';
import { Segments } from '@/components/fields/Segments';
import { HealthStoreToggle } from '@/components/healthStore/HealthStoreToggle';
import { KinkEditor } from '@/components/kinks/KinkEditor';
import { Page } from '@/components/Page';
import { checkPlace } from '@/components/places/checkPlace';
import { PlaceField } from '@/components/places/PlaceField';
import { SaveFooter } from '@/components/SaveFooter';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { ActivityRecord } from '@/db/activityRecord';
import { useEditor } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { usePreferences } from '@/store/preferences';
import { SPACE } from '@/theme/tokens';
import type { ActivityField } from '@/types/preferences';
import { saveForm } from '../saveForm';
import type { ActivityValues } from '../values';
import { OutcomePreview } from './OutcomePreview';
import { PartnerPicker } from './PartnerPicker';

type Props = { title: string; stored: ActivityRecord | null; initial: ActivityValues };

export const ActivityForm = ({ title, stored, initial }: Props): ReactElement => {
  const format = useFormat();
  const [defaultValues] = useState(initial);
  const editor = useEditor<ActivityValues>({
    defaultValues,
    save: (values) => saveForm(stored, values, format),
  });
  const { control } = editor.form;
  const solo = useWatch({ control, name: 'solo' });
  const hidden = usePreferences(({ hiddenActivityFields }) => hiddenActivityFields);
  const shows = (field: ActivityField): boolean => !hidden.includes(field);

  return (
    <Page
      title={title}
      footer={
        <>
          <OutcomePreview control={control} stored={stored} />
          <SaveFooter editor={editor} />
        </>
      }
    >
      <View style={styles.fields}>
        <Controller
          control={control}
          name="solo"
          render={({ field: { value, onChange } }) => (
            <Segments
              label={t('activities.type')}
              options={[
                { value: false, label: t('activities.partnered') },
                { value: true, label: t('activities.solo') },
              ]}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="at"
          render={({ field: { value, onChange }, fieldState }) => (
            <InstantField value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        {!solo && <PartnerPicker control={control} />}
        {!solo && shows('condom') && (
          <Controller
            control={control}
            name="condom"
            render={({ field: { value, onChange } }) => (
              <ChipChoice
                label={t('activities.condom')}
                options={[
                  { value: true, label: t('common.yes') },
                  { value: false, label: t('common.no') },
                  { value: null, label: t('activities.editor.blank') },
                ]}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
        {shows('kinks') && (
          <Controller
            control={control}
            name="kinks"
            render={({ field: { value, onChange } }) => <KinkEditor value={value} onChange={onChange} />}
          />
        )}
        {shows('place') && (
          <Controller
            control={control}
            name="place"
            rules={{ validate: checkPlace }}
            render={({ field: { value, onChange }, fieldState }) => (
              <PlaceField
                label={t('activities.place')}
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        {shows('notes') && (
          <FormText
            control={control}
            name="notes"
            label={t('activities.notes')}
            check={optionalText(MAX_NOTES_LENGTH)}
            multiline
          />
        )}
        {shows('health') && (
          <Controller
            control={control}
            name="healthWanted"
            render={({ field: { value, onChange } }) => (
              <Card rows>
                <HealthStoreToggle value={value} onChange={onChange} />
              </Card>
            )}
          />
        )}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
