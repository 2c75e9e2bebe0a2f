import { t } from '../i18n';

export type ProblemKind = 'wrong_key' | 'cut_off' | 'newer' | 'foreign' | 'damaged' | 'too_large';

/** Why a file cannot be restored, in words for the user. */
export class BackupProblem extends Error {
  constructor(readonly kind: ProblemKind) {
    super(t(`backup.problems.${kind}`));
  }
}
