import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Field } from '@/components/fields/Field';
import { Glyph } from '@/components/Glyph';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { PhotoPicking } from '@/components/photos/usePhotoPicking';
import { Row } from '@/components/Row';
import { closeSheet, openSheet } from '@/components/sheet';
import { Touch } from '@/components/Touch';
import { MAX_PARTNER_PHOTOS } from '@/constants/photos';
import { t } from '@/services/i18n';
import { themedStyles, useTheme } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import type { Photo } from '@/types/photos';

type Props = { value: Photo[]; onChange: (photos: Photo[]) => void; picker: PhotoPicking };

/** The first photo is the one that lists show. */
export const PhotosField = ({ value, onChange, picker }: Props): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();

  const add = async (): Promise<void> => {
    const picked = await picker.pick(MAX_PARTNER_PHOTOS - value.length);
    if (picked.length > 0) onChange([...value, ...picked]);
  };

  const showActions = (photo: Photo, label: string): void => {
    if (picker.picking) return;
    const others = value.filter((other) => other !== photo);
    const change = (photos: Photo[]) => () => {
      closeSheet();
      picker.clearProblem();
      onChange(photos);
    };
    openSheet(
      label,
      <>
        <PhotoViewer photos={[photo]} start={0} />
        {photo !== value[0] && (
          <Row
            icon={Star}
            title={t('photos.makeMain')}
            trailing={null}
            onPress={change([photo, ...others])}
          />
        )}
        <Row icon={Trash} tone="danger" title={t('photos.remove')} trailing={null} onPress={change(others)} />
      </>,
    );
  };

  return (
    <Field
      label={t('photos.title')}
      hint={t('photos.hint', { count: value.length, max: MAX_PARTNER_PHOTOS })}
      error={picker.problem ?? undefined}
    >
      <PhotoGrid
        photos={value}
        onPress={showActions}
        last={
          <Touch aria-label={t('photos.add')} disabled={picker.picking} onPress={add} style={styles.add}>
            {picker.picking ? (
              <ActivityIndicator aria-label={t('photos.preparing')} color={colors.accent} />
            ) : (
              <Glyph icon={ImagePlus} color="accent" size={26} />
            )}
          </Touch>
        }
      />
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
