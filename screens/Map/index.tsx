import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page, PAGE_CONTENT } from '@/components/Page';
import { placeUseText } from '@/components/places/placeUseText';
import { Row } from '@/components/Row';
import { listPlaceUses } from '@/db/places';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/services/i18n';
import { useMapObstacle } from '@/services/map';
import { SPACE } from '@/theme/tokens';
import type { PlaceUse } from '@/types/places';
import { PinMap } from './components/PinMap';

/** Each pin is a native view, and several hundred make the map stutter. */
const MAX_PINS = 300;

const Places = ({ places }: { places: PlaceUse[] }): ReactElement => {
  const navigation = useNavigation();
  const obstacle = useMapObstacle();
  const open = (id: string): void => navigation.navigate('PlaceDetail', { id });
  const visited = places.filter(({ activityCount }) => activityCount > 0);
  const limitNote = visited.length > MAX_PINS && t('places.map.pinLimit', { max: MAX_PINS });
  const note = obstacle === null ? limitNote : obstacle !== 'checking' && t(`places.map.missing.${obstacle}`);
  return (
    <>
      {obstacle === null && visited.length > 0 && (
        <View style={styles.map}>
          <PinMap places={visited.slice(0, MAX_PINS)} onOpen={open} />
        </View>
      )}
      <FlatList
        data={places}
        style={styles.list}
        contentContainerStyle={[PAGE_CONTENT, styles.rows]}
        ListHeaderComponent={
          note && places.length > 0 ? (
            <AppText variant="small" color="muted" style={styles.note}>
              {note}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={MapPin} title={t('places.map.emptyTitle')} body={t('places.map.emptyBody')} />
        }
        renderItem={({ item }) => (
          <Card rows>
            <Row icon={MapPin} title={item.label} detail={placeUseText(item)} onPress={() => open(item.id)} />
          </Card>
        )}
      />
    </>
  );
};

export const MapScreen = (): ReactElement => (
  <Page title={t('places.map.title')} scroll={false}>
    <Loaded query={useQuery(listPlaceUses)}>{(places) => <Places places={places} />}</Loaded>
  </Page>
);

const styles = StyleSheet.create({
  map: { flex: 3 },
  list: { flex: 2 },
  rows: { gap: SPACE.sm },
  note: { padding: SPACE.xs },
});
