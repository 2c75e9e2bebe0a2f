/** Export and restore with their libraries, which a browser fetches as one chunk when they are needed. */
export { isEncrypted, newRecoveryKey } from '@/services/backup/cipher';
export { pickFile } from '@/services/backup/pick';
export { BackupProblem } from '@/services/backup/problem';
export { exportAll } from './export';
export { checkBackup, restoreBackup } from './restore';
