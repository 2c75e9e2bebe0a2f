import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { attempt, showSnack } from '@/store/feedback';

/** For a detail screen's delete button: deletes once, goes back and offers the undo that `command` resolves with. */
export const useDeleteAndLeave = (
  command: () => Promise<() => Promise<unknown>>,
  message: string,
): (() => Promise<void>) => {
  const navigation = useNavigation();
  const pressed = useRef(false);
  return async () => {
    if (pressed.current) return;
    pressed.current = true;
    pressed.current = await attempt(async () => {
      showSnack({ message, undo: await command() });
      if (navigation.isFocused()) navigation.goBack();
    });
  };
};
