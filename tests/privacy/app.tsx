// The real shell (gate, overlays, recovery) around one small screen, on a phone whose owner the test plays.
import { act, render } from '@testing-library/react-native';
import { AppState, Text, TextInput } from 'react-native';
import { outputsSettled } from '@/store/outputs';

export const phone = { level: 3, prompts: [], broken: false };

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => {
    if (phone.level === null) throw new Error('No answer');
    return phone.level;
  },
  authenticateAsync: (options) => new Promise((answer) => phone.prompts.push({ options, answer })),
};

export const navigation = {
  Navigation: () => {
    if (phone.broken) throw new Error('Broken screen');
    return (
      <>
        <Text>Private diary</Text>
        <TextInput aria-label="Notes" />
      </>
    );
  },
};

export const keyboard = { KeyboardRoot: ({ children }) => children };

export const settle = (action = () => {}) =>
  act(async () => {
    action();
    await new Promise((done) => setTimeout(done));
    await outputsSettled();
  });

const listeners = new Set();

export const launchApp = async () => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const { App } = require('@/App');
  const view = render(<App />);
  await settle();
  return view;
};

export const moveApp = async (...states) => {
  for (const state of states) await settle(() => listeners.forEach((listener) => listener(state)));
};

export const answerPrompt = (success) =>
  settle(() => phone.prompts.at(-1).answer(success ? { success } : { success, error: 'user_cancel' }));
