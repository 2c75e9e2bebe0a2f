import Building from 'lucide-react-native/icons/building';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { coordinatesText } from '@/rules/coordinates';
import { openInMaps } from '@/services/directions';
import { t } from '@/services/i18n';
import { showSnack } from '@/store/feedback';
import { SPACE } from '@/theme/tokens';
import type { PlacedOffice } from '@/types/appointments';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';

type Props = { office: PlacedOffice; onPress?: () => void };

export const OfficeCard = ({ office: { name, place }, onPress }: Props): ReactElement => {
  const point = coordinatesText(place);
  const navigate = async (): Promise<void> => {
    try {
      await openInMaps(place);
      // A browser does not say whether anything took the link.
      if (Platform.OS === 'web') showSnack({ message: t('health.offices.fromBrowser', { point }) });
    } catch {
      showSnack({ message: t('health.offices.noMapsApp', { point }), failed: true });
    }
  };
  return (
    <Card rows>
      <Row
        icon={Building}
        title={name}
        detail={place.label === name ? point : place.label}
        onPress={onPress}
      />
      <Button
        compact
        kind="secondary"
        icon={Navigation}
        label={t('health.offices.navigate')}
        spokenLabel={t('health.offices.navigateTo', { name })}
        onPress={navigate}
        style={styles.navigate}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  navigate: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md, marginTop: SPACE.xs },
});
