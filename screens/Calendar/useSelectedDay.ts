import { useCallback, useState } from 'react';
import { EARLIEST_DAY } from '@/constants/limits';
import { useToday } from '@/hooks/useFormat';
import { startOfMonth } from '@/rules/time';
import type { Day } from '@/types/time';

type Selection = {
  selected: Day;
  select: (day: Day) => void;
  /** Selects the month's first day, or today if that is in it. */
  openMonth: (month: Day) => void;
  turn: (months: number) => void;
};

/** While today is selected, the selection moves on with it at midnight. */
export const useSelectedDay = (): Selection => {
  const today = useToday();
  const [chosen, setChosen] = useState<Day | null>(null);
  const landing = useCallback(
    (month: Day) => (month === startOfMonth(today) ? null : Math.max(month, EARLIEST_DAY)),
    [today],
  );
  return {
    selected: chosen ?? today,
    select: useCallback((day) => setChosen(day === today ? null : day), [today]),
    openMonth: (month) => setChosen(landing(month)),
    turn: useCallback(
      (months) => setChosen((day) => landing(startOfMonth(day ?? today, months))),
      [landing, today],
    ),
  };
};
