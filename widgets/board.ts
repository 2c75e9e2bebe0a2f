/** What the snapshot and the waiting presses show at an instant. Board.swift and Board.kt read them the same way. */
import type { InboxPress, Snapshot, SnapshotDone, SnapshotTask } from '@/types/surfaces';
import type { Instant } from '@/types/time';

export type Board = {
  /** What a widget shows, and whether it has a Confirm button. */
  next: SnapshotTask | null;
  offered: boolean;
  /** What the control confirms. Null has it open the app. */
  only: SnapshotTask | null;
  live: SnapshotTask | null;
  done: SnapshotDone | null;
  /** The snapshot's times no longer hold, so nothing is shown until the app has planned again. */
  outdated: boolean;
};

export const offersAt = (task: SnapshotTask, at: Instant): boolean =>
  task.offerFrom <= at && at < task.offerUntil;

export const boardAt = (snapshot: Snapshot, presses: InboxPress[], now: Instant, zone: string): Board => {
  const pressed = presses
    .flatMap(({ taskKey, at }) =>
      snapshot.tasks.filter(({ key }) => key === taskKey).map((task) => ({ task, at })),
    )
    .sort((a, b) => a.at - b.at);
  const isPressed = (key: string): boolean => pressed.some(({ task }) => task.key === key);
  const outdated = zone !== snapshot.zone || pressed.some(({ task, at }) => !offersAt(task, at));

  const open = snapshot.tasks.filter(
    ({ key, showUntil, after }) =>
      !outdated && !isPressed(key) && now < showUntil && (after === null || isPressed(after)),
  );
  const offered = open.find((task) => offersAt(task, now)) ?? null;
  const next = offered ?? open[0] ?? null;
  const latest = pressed.at(-1);
  return {
    next,
    offered: offered !== null,
    only: open.filter(({ offerFrom }) => offerFrom <= now).length === 1 ? offered : null,
    live: next && next.liveFrom !== null && next.liveFrom <= now ? next : null,
    done: latest && !outdated ? { title: latest.task.title, at: latest.at } : snapshot.done,
    outdated,
  };
};
