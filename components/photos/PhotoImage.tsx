import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { photoUri } from '@/services/photos/files';
import type { Photo } from '@/types/photos';

type Props = {
  photo: Photo;
  style: StyleProp<ImageStyle>;
  /** Shows all of the photo, where it would otherwise fill the frame. */
  whole?: boolean;
  /** Drawn while the file is being read, and when it is missing. */
  fallback: ReactNode;
};

/** A photo as decoration: the control or text beside it carries its name. */
export const PhotoImage = ({ photo: { path, base64 }, style, whole, fallback }: Props): ReactElement => {
  const [stored, setStored] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    if (base64) return;
    let wanted = true;
    photoUri(path).then(
      (uri) => wanted && setStored({ path, uri }),
      () => wanted && setStored(null),
    );
    return () => {
      wanted = false;
    };
  }, [path, base64]);

  const uri = base64 ? `data:image/jpeg;base64,${base64}` : stored?.path === path && stored.uri;
  if (!uri) return <>{fallback}</>;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={whole ? 'contain' : 'cover'}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      onError={() => setStored(null)}
      style={style}
    />
  );
};
