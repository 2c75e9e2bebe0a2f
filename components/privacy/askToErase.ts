import { activities } from '@/db/tables';
import { readDatabase } from '@/services/database';
import { t } from '@/services/i18n';
import { eraseEverything } from '@/store/erase';
import { ask, attempt, type DialogChoice } from '@/store/feedback';
import { healthStoreName, readHealthAccess, removeAllHealthSamples } from '@/store/healthSamples';
import { confirmIdentity } from '@/store/lock';

type Scope = 'app' | 'samplesToo';

const mayHaveSamples = async (): Promise<boolean> =>
  (await readHealthAccess()) === 'granted' ||
  readDatabase((db) => activities.first(db, 'WHERE healthSampleId IS NOT NULL')).then(Boolean, () => false);

const choices = async (store: string): Promise<DialogChoice<Scope>[]> =>
  (await mayHaveSamples())
    ? [
        { label: t('privacy.erase.withSamples', { store }), value: 'samplesToo', tone: 'danger' },
        { label: t('privacy.erase.withoutSamples', { store }), value: 'app', tone: 'danger' },
      ]
    : [{ label: t('privacy.erase.confirm'), value: 'app', tone: 'danger' }];

/** Asks for consent and then for identity, and deletes everything only after both. */
export const askToErase = async (): Promise<void> => {
  const store = healthStoreName();
  const scope = await ask({
    title: t('privacy.erase.title'),
    body: t('privacy.erase.body'),
    choices: await choices(store),
  });
  if (!scope || !(await confirmIdentity())) return;

  if (scope === 'samplesToo' && !(await removeAllHealthSamples())) {
    const goOn = await ask({
      title: t('privacy.erase.samplesFailed.title', { store }),
      body: t('privacy.erase.samplesFailed.body', { store }),
      choices: [{ label: t('privacy.erase.samplesFailed.confirm'), value: true, tone: 'danger' }],
    });
    if (!goOn) return;
  }
  await attempt(eraseEverything);
};
