import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/components/Card';
import type { Icon } from '@/components/icons';
import { Row } from '@/components/Row';
import { keepStorage } from '@/services/database/persistence';
import { t } from '@/services/i18n';
import type { Tone } from '@/theme';

type Topic = 'local' | 'encrypted' | 'backups' | 'outside' | 'notEncrypted' | 'storageKept' | 'storageAtRisk';
type Props = { topic: Topic; icon: Icon; tone?: Tone };

const Fact = ({ topic, ...look }: Props): ReactElement => (
  <Row
    {...look}
    title={t(`privacy.protection.${topic}.title`)}
    detail={t(`privacy.protection.${topic}.detail`)}
  />
);

const BrowserFacts = (): ReactElement => {
  const [kept, setKept] = useState(false);
  useEffect(() => {
    void keepStorage().then(setKept);
  }, []);
  return (
    <>
      <Fact topic="notEncrypted" icon={ShieldOff} tone="caution" />
      <Fact
        topic={kept ? 'storageKept' : 'storageAtRisk'}
        icon={HardDrive}
        tone={kept ? 'accent' : 'caution'}
      />
    </>
  );
};

const PhoneFacts = (): ReactElement => (
  <>
    <Fact topic="encrypted" icon={KeyRound} />
    <Fact topic="backups" icon={CloudOff} />
    <Row
      icon={EyeOff}
      title={t('privacy.protection.switcher.title')}
      detail={t(`privacy.protection.switcher.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
    />
  </>
);

export const Protections = (): ReactElement => (
  <Card rows>
    <Fact topic="local" icon={Smartphone} />
    {Platform.OS === 'web' ? <BrowserFacts /> : <PhoneFacts />}
    <Fact topic="outside" icon={Bell} tone="caution" />
  </Card>
);
