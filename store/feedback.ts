/** The snackbar and the dialog. `components/Overlays` draws them. */
import { create } from 'zustand';
import { t } from '@/services/i18n';
import { failureMessage } from './refusal';

export type Snack = { message: string; undo?: () => Promise<unknown>; failed?: boolean };

export type DialogChoice<T> = { label: string; value: T; tone?: 'primary' | 'danger' };
export type Question<T> = { title: string; body?: string; choices: DialogChoice<T>[]; cancelLabel?: string };
type OpenDialog = Question<unknown> & { answer: (value: unknown) => void };

export const useFeedback = create<{ snack: Snack | null; dialog: OpenDialog | null }>(() => ({
  snack: null,
  dialog: null,
}));

export const showSnack = (snack: Snack | null): void => useFeedback.setState({ snack });

/** Resolves with the chosen value, or null when the user cancels. */
export const ask = <T>(question: Question<T>): Promise<T | null> =>
  new Promise((resolve) => {
    useFeedback.getState().dialog?.answer(null);
    const answer = (value: unknown): void => {
      useFeedback.setState({ dialog: null });
      resolve(value as T | null);
    };
    useFeedback.setState({ dialog: { ...question, answer } });
  });

/** A message that needs no answer. */
export const tell = async (title: string, body: string): Promise<void> => {
  await ask({ title, body, choices: [], cancelLabel: t('common.close') });
};

/** Runs a command from a button, and shows why if it fails. Resolves with whether it succeeded. */
export const attempt = async (command: () => Promise<unknown>): Promise<boolean> => {
  try {
    await command();
    return true;
  } catch (error) {
    showSnack({ message: failureMessage(error), failed: true });
    return false;
  }
};
