import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { attempt } from '@/store/feedback';
import { setProfilePhoto } from '@/store/photos';
import { SPACE } from '@/theme/tokens';
import { Button } from '../Button';
import { ErrorText } from '../fields/Field';
import { Wrap } from '../Wrap';
import { Avatar } from './Avatar';
import { usePhotoPicking } from './usePhotoPicking';

/** Picks, saves and removes the user's own photo, apart from any form around it. */
export const ProfilePhotoField = (): ReactElement => {
  const { name, photoPath } = useEvaluated(({ records }) => records.profile);
  const { pick, picking, problem } = usePhotoPicking();
  const choose = async (): Promise<void> => {
    const [photo] = await pick(1);
    if (photo) await attempt(() => setProfilePhoto(photo));
  };
  return (
    <View style={styles.field}>
      <Avatar path={photoPath} name={name} size={96} />
      <Wrap style={styles.buttons}>
        <Button
          compact
          kind="secondary"
          label={t(photoPath ? 'photos.change' : 'photos.choose')}
          disabled={picking}
          onPress={choose}
        />
        {photoPath && (
          <Button
            compact
            kind="plain"
            label={t('photos.remove')}
            onPress={() => attempt(() => setProfilePhoto(null))}
          />
        )}
      </Wrap>
      <ErrorText message={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACE.md },
  buttons: { justifyContent: 'center' },
});
