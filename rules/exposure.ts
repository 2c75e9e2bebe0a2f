/** W1: which activities are exposures. */
import type { Encounter, Participant } from '@/types/diary';

export type Exemption = 'solo' | 'trusted';

export const exemptionOf = ({
  solo,
  participants,
}: Pick<Encounter, 'solo' | 'participants'>): Exemption | null => {
  if (solo) return 'solo';
  return participants.length > 0 && participants.every((person) => person.trusted) ? 'trusted' : null;
};

export const isExposure = (encounter: Encounter): boolean => exemptionOf(encounter) === null;

export const untrustedIn = ({ participants }: Pick<Encounter, 'participants'>): Participant[] =>
  participants.filter((person) => !person.trusted);
