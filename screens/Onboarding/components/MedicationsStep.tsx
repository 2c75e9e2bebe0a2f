import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { RECORD_ICONS } from '@/components/icons';
import { Row } from '@/components/Row';
import { Lead } from '@/components/setup/Lead';
import { canStart, rivalOf } from '@/rules/ownStatus';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { askStatusForArt, medicationName } from '@/store/medicationQuestions';
import { chooseMedications } from '@/store/onboarding';
import { MEDICATION_KINDS, type MedicationKind } from '@/types/medication';
import { Next, Step, type StepProps } from './Step';

export const MedicationsStep = ({ run }: StepProps): ReactElement => {
  const status = useEvaluated(({ records }) => records.profile.hivStatus);
  const [chosen, setChosen] = useState(run.chosen);

  const toggle = (kind: MedicationKind): void => {
    const others = chosen.filter((other) => other !== kind && other !== rivalOf(kind));
    setChosen(chosen.includes(kind) ? others : [...others, kind]);
  };
  const choose = async (): Promise<void> => {
    const agreed = chosen.includes('art') ? await askStatusForArt() : status;
    if (agreed) await chooseMedications(chosen, agreed);
  };

  return (
    <Step run={run} title={t('onboarding.medications.title')} footer={<Next command={choose} />}>
      <Lead text={t('onboarding.medications.lead')} />
      <Card rows>
        {MEDICATION_KINDS.filter((kind) => canStart(kind, status)).map((kind) => {
          const checked = chosen.includes(kind);
          return (
            <Row
              key={kind}
              role="checkbox"
              aria-checked={checked}
              icon={RECORD_ICONS[kind]}
              title={medicationName(kind)}
              detail={t(`setup.about.${kind}`)}
              trailing={
                <Glyph icon={checked ? SquareCheck : Square} color={checked ? 'accent' : 'outline'} />
              }
              onPress={() => toggle(kind)}
            />
          );
        })}
      </Card>
      <Lead
        small
        text={t(
          canStart('prep', status) ? 'onboarding.medications.notTogether' : 'status.notTreatment.short',
        )}
      />
    </Step>
  );
};
