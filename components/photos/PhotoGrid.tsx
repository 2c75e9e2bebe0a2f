import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { Photo } from '@/types/photos';
import { Glyph } from '../Glyph';
import { Touch } from '../Touch';
import { PhotoImage } from './PhotoImage';

type Props = {
  photos: Photo[];
  /** `label` is the photo's name, such as "Photo 2 of 5". */
  onPress: (photo: Photo, label: string) => void;
  /** Fills one more cell after the photos. */
  last?: ReactNode;
};

export const PhotoGrid = ({ photos, onPress, last }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const label = t('photos.numbered', { number: index + 1, total: photos.length });
        return (
          <View key={photo.path} style={styles.cell}>
            <Touch aria-label={label} onPress={() => onPress(photo, label)} style={styles.tile}>
              <PhotoImage
                photo={photo}
                style={StyleSheet.absoluteFill}
                fallback={<Glyph icon={ImageOff} color="outline" />}
              />
            </Touch>
          </View>
        );
      })}
      {last && <View style={styles.cell}>{last}</View>}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '25%', aspectRatio: 1, padding: SPACE.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.line,
  },
}));
