import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

type Props = { children: ReactNode };

export const KeyboardRoot = ({ children }: Props): ReactElement => (
  <KeyboardProvider>{children}</KeyboardProvider>
);

/** Shrinks to the room above the keyboard, so that a form's button stays in reach. */
export const AboveKeyboard = ({ children }: Props): ReactElement => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** Keeps the focused field in sight, above the form's button. */
export const FormScroll = (props: ScrollViewProps): ReactElement => (
  <KeyboardAwareScrollView bottomOffset={112} {...props} />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
