import { type RefObject, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

type Reveal = {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  onGridLayout: (event: LayoutChangeEvent) => void;
  reveal: () => void;
};

/** Enough for the day's heading and its first entry. */
const PANEL_PEEK = 180;

/** On a short screen the panel starts below the fold, where a tap on a day would seem to do nothing. */
export const usePanelReveal = (): Reveal => {
  const ref = useRef<ScrollView>(null);
  const measured = useRef({ height: Infinity, offset: 0, panelTop: 0 });
  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => {
        measured.current.height = nativeEvent.layout.height;
      },
      onScroll: ({ nativeEvent }) => {
        measured.current.offset = nativeEvent.contentOffset.y;
      },
    },
    onGridLayout: ({ nativeEvent }) => {
      measured.current.panelTop = nativeEvent.layout.y + nativeEvent.layout.height;
    },
    reveal: useCallback(() => {
      const { height, offset, panelTop } = measured.current;
      const y = panelTop + PANEL_PEEK - height;
      if (y > offset) ref.current?.scrollTo({ y });
    }, []),
  };
};
