import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '@/services/i18n';
import { SPACE } from '@/theme/tokens';
import type { Photo } from '@/types/photos';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PhotoImage } from './PhotoImage';

type Props = { photos: Photo[]; start: number };

/** The content of a sheet: one whole photo at a time. */
export const PhotoViewer = ({ photos, start }: Props): ReactElement => {
  const [index, setIndex] = useState(start);
  const { height } = useWindowDimensions();
  const photo = photos[index];
  const step = (by: number) => () => setIndex((index + by + photos.length) % photos.length);
  return (
    <>
      <View style={{ height: height * 0.6 }}>
        {photo && <PhotoImage whole photo={photo} style={StyleSheet.absoluteFill} fallback={null} />}
      </View>
      {photos.length > 1 && (
        <View style={styles.steps}>
          <IconButton icon={ChevronLeft} label={t('photos.previous')} onPress={step(-1)} />
          <AppText variant="label" aria-live="polite" tabular>
            {t('photos.numbered', { number: index + 1, total: photos.length })}
          </AppText>
          <IconButton icon={ChevronRight} label={t('photos.next')} onPress={step(1)} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACE.sm },
});
