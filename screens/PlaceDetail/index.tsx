import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityList } from '@/components/activities/ActivityList';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Gone } from '@/components/Gone';
import { placeUseText } from '@/components/places/placeUseText';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { readPlaceUse } from '@/db/places';
import { useDeleteAndLeave } from '@/hooks/useDeleteAndLeave';
import { useQuery } from '@/hooks/useQuery';
import { coordinatesText } from '@/rules/coordinates';
import { t } from '@/services/i18n';
import { deletePlace } from '@/store/places';
import type { ScreenProps } from '@/types/navigation';
import type { PlaceUse } from '@/types/places';
import { RenamePlace } from './components/RenamePlace';

const PlaceFacts = ({ place }: { place: PlaceUse }): ReactElement => (
  <>
    <Card rows>
      <Row icon={MapPin} title={place.label} detail={`${coordinatesText(place)}\n${placeUseText(place)}`} />
    </Card>
    <Section title={t('places.detail.history')} />
  </>
);

export const PlaceDetailScreen = ({ route }: ScreenProps<'PlaceDetail'>): ReactElement => {
  const { id } = route.params;
  const query = useQuery(useCallback((db) => readPlaceUse(db, id), [id]));
  const remove = useDeleteAndLeave(() => deletePlace(id), t('places.detail.deleted'));
  const [renaming, setRenaming] = useState(false);
  if (renaming && query.data) return <RenamePlace place={query.data} onDone={() => setRenaming(false)} />;
  return (
    <Page
      title={t('places.detail.title')}
      scroll={false}
      actions={
        query.data && (
          <>
            <IconButton icon={Trash} label={t('places.detail.delete')} onPress={remove} />
            <IconButton icon={Pencil} label={t('places.detail.rename')} onPress={() => setRenaming(true)} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(place) =>
          place ? <ActivityList filter={{ placeId: id }} header={<PlaceFacts place={place} />} /> : <Gone />
        }
      </Loaded>
    </Page>
  );
};
