import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, Platform, StyleSheet, type ImageLoadEvent } from 'react-native';
import { usePhotoUri } from '@/data/hooks/use-photo-uri';
import { EmptyState } from '@/ui/empty-state';
import { QueryState } from '@/ui/query-state';
import { RADIUS } from '@/ui/tokens';

export interface PhotoSource {
  photo_id: string;
  /** Absent until the photo is uploaded. */
  image_url?: string;
}

/** Android's `Image.getSize` rejects a data URI. A browser's load event has no size. */
const USES_LOAD_EVENT_SIZE = Platform.OS === 'android';

const styles = StyleSheet.create({ image: { width: '100%', borderRadius: RADIUS.control } });

function FullWidthImage({ uri }: { uri: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    if (!USES_LOAD_EVENT_SIZE) Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  const handleLoad = ({ nativeEvent: { source } }: ImageLoadEvent): void =>
    setAspectRatio(source.width / source.height);
  return (
    <Image
      aria-label="Receipt photo"
      source={{ uri }}
      resizeMode="contain"
      onLoad={USES_LOAD_EVENT_SIZE ? handleLoad : undefined}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

/** Fills its parent's width, at the height that the photo needs. */
export function ReceiptPhoto({ source }: { source: PhotoSource }): ReactNode {
  const { data: uri, error, refetch } = usePhotoUri(source.photo_id, source.image_url);
  if (uri) return <FullWidthImage uri={uri} />;
  if (uri === undefined) return <QueryState subject="the photo" error={error} onRetry={refetch} />;
  return (
    <EmptyState icon={ImageOff} title="Can't show the photo" message="It is no longer on this device." />
  );
}
