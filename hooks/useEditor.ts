import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { t } from '@/services/i18n';
import { ask } from '@/store/feedback';
import { failureMessage, Refusal } from '@/store/refusal';

type Options<Values> = {
  defaultValues: DefaultValues<Values>;
  /** Runs once the fields are valid. Return false to stay on the form. */
  save: (values: Values) => Promise<unknown>;
  /** Runs after a save. The default goes back. */
  onSaved?: () => void;
};

export type Editor<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  submit: () => Promise<void>;
  saving: boolean;
  /** Why the last save failed. */
  failure: string | null;
  /** Goes back without asking about unsaved changes, as after a delete. */
  leave: () => void;
};

/** A form on a screen: it saves once per press, keeps its input when a save fails, and asks before discarding it. */
export const useEditor = <Values extends FieldValues>({
  defaultValues,
  save,
  onSaved,
}: Options<Values>): Editor<Values> => {
  const navigation = useNavigation();
  const form = useForm<Values>({ defaultValues });
  const [failure, setFailure] = useState<string | null>(null);
  const busy = useRef(false);
  const finished = useRef(false);
  const { isDirty, isSubmitting, errors } = form.formState;

  usePreventRemove(isDirty, async ({ data }) => {
    const discard =
      finished.current ||
      (await ask({
        title: t('common.discard.title'),
        body: t('common.discard.body'),
        choices: [{ label: t('common.discard.confirm'), value: true, tone: 'danger' }],
        cancelLabel: t('common.discard.keep'),
      }));
    if (discard) navigation.dispatch(data.action);
  });

  const leave = (): void => {
    finished.current = true;
    navigation.goBack();
  };

  const write = async (values: Values): Promise<void> => {
    try {
      if ((await save(values)) === false) return;
      finished.current = true;
      (onSaved ?? leave)();
    } catch (error) {
      const field =
        error instanceof Refusal && error.field !== null && error.field in values ? error.field : null;
      if (field) form.setError(field as Path<Values>, { message: failureMessage(error) });
      else setFailure(failureMessage(error));
    }
  };

  const submit = async (): Promise<void> => {
    if (busy.current || finished.current) return;
    busy.current = true;
    setFailure(null);
    await form.handleSubmit(write)();
    busy.current = false;
  };

  const unfit = Object.keys(errors).length > 0 ? t('common.errors.checkFields') : null;
  return { form, submit, saving: isSubmitting, failure: failure ?? unfit, leave };
};
