import type { ReactNode } from 'react';
import { create } from 'zustand';

export type OpenSheet = { label: string; content: ReactNode };

export const useSheet = create<{ sheet: OpenSheet | null }>(() => ({ sheet: null }));

/**
 * Opens a bottom sheet of actions. `content` is drawn outside any screen, so hand it callbacks in
 * place of navigation, and keep forms on screens.
 */
export const openSheet = (label: string, content: ReactNode): void =>
  useSheet.setState({ sheet: { label, content } });

export const closeSheet = (): void => useSheet.setState({ sheet: null });
