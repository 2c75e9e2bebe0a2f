import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Ribbon from 'lucide-react-native/icons/ribbon';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { isolated } from '@/components/activities/titles';
import { FourWeekOverview } from '@/components/adherence/FourWeekOverview';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { Avatar } from '@/components/photos/Avatar';
import { Row } from '@/components/Row';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { Statistics } from './components/Statistics';

export const ProfileScreen = (): ReactElement => {
  const { navigate } = useNavigation();
  const { name, photoPath, hivStatus } = useEvaluated(({ records }) => records.profile);
  return (
    <Page title={t('common.tabs.Profile')}>
      <Card rows>
        <Row
          leading={<Avatar path={photoPath} name={name} size={64} />}
          title={name ? isolated(name) : t('profile.noName')}
          detail={t('profile.editor.title')}
          onPress={() => navigate('ProfileEditor')}
        />
      </Card>
      <Card rows>
        <Row
          icon={Ribbon}
          title={t('status.title')}
          detail={t(`status.options.${hivStatus}.label`)}
          onPress={() => navigate('OwnStatus')}
        />
        <Row icon={UsersRound} title={t('profile.partners')} onPress={() => navigate('Partners')} />
        <Row icon={MapIcon} title={t('profile.map')} onPress={() => navigate('Map')} />
      </Card>
      <FourWeekOverview />
      <Statistics />
    </Page>
  );
};
