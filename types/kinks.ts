import type { KinkOwner } from './diary';

/** A kink as a form holds it. `typed` marks one that the user is writing, so its term may be blank. */
export type KinkChoice = { term: string; who: KinkOwner; typed?: boolean };

export const KINK_SIDES = ['either', 'me', 'partner'] as const;

/** What a list is filtered by. A mutual kink matches every side. */
export type KinkMatch = { termKey: string; side: (typeof KINK_SIDES)[number] };
