import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { Button } from './Button';
import { ErrorText } from './fields/Field';

type Props = {
  editor: { submit: () => Promise<void>; saving: boolean; failure: string | null };
  label?: string;
};

/** A form's one full-width button, under the reason why its last save failed. */
export const SaveFooter = ({ editor, label = t('common.save') }: Props): ReactElement => (
  <>
    <ErrorText message={editor.failure} />
    <Button label={label} disabled={editor.saving} onPress={editor.submit} />
  </>
);
