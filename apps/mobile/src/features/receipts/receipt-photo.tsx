import type { DocumentFormat } from '@fti/domain/receipts/document-file';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, Platform, StyleSheet, type ImageLoadEvent } from 'react-native';
import { usePhotoUri } from '@/data/hooks/use-photo-uri';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';

export interface PhotoSource extends Partial<DocumentFormat> {
  photo_id: string;
  /** Absent until the photo is uploaded. */
  image_url?: string;
}

/** Android's `Image.getSize` rejects a data URI. A browser's load event has no size. */
const USES_LOAD_EVENT_SIZE = Platform.OS === 'android';

const styles = StyleSheet.create({ image: { width: '100%', borderRadius: RADIUS.control } });

function FullWidthImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    if (!USES_LOAD_EVENT_SIZE) Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  const handleLoad = ({ nativeEvent: { source } }: ImageLoadEvent): void =>
    setAspectRatio(source.width / source.height);
  return (
    <Image
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      onLoad={USES_LOAD_EVENT_SIZE ? handleLoad : undefined}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

function PageImage({
  source,
  pageNumber,
  label,
}: {
  source: PhotoSource;
  pageNumber: number;
  label: string;
}): ReactNode {
  const { data: uri, error, refetch } = usePhotoUri(source.photo_id, source.image_url, pageNumber);
  if (uri) return <FullWidthImage uri={uri} label={label} />;
  if (uri === undefined) return <QueryState subject="the photo" error={error} onRetry={refetch} />;
  return (
    <EmptyState icon={ImageOff} title="Can't show the photo" message="It is no longer on this device." />
  );
}

function DownloadPdfButton({ imageUrl }: { imageUrl: string }): ReactNode {
  const download = useDownload();
  return (
    <>
      <Button
        label="Download the PDF"
        icon={Download}
        variant="secondary"
        shape="compact"
        isBusy={download.isRunning}
        onPress={() => download.run(`${imageUrl}/pdf`)}
      />
      <ErrorNotice message={download.error} />
    </>
  );
}

/** Shows every page. Each fills its parent's width, at the height that it needs. */
export function ReceiptPhoto({ source }: { source: PhotoSource }): ReactNode {
  const { is_pdf, image_url, page_count = 1 } = source;
  if (is_pdf && !image_url)
    return <EmptyState icon={FileText} title="A PDF" message="Its pages show here once it is uploaded." />;
  const labels = Array.from({ length: page_count }, (_, index) =>
    page_count === 1 ? 'Receipt photo' : `Page ${index + 1} of ${page_count}`,
  );
  return (
    <Column gap="sm">
      {is_pdf && image_url && <DownloadPdfButton imageUrl={image_url} />}
      {labels.map((label, index) => (
        <Column key={label} gap="xs">
          {page_count > 1 && (
            <Text variant="overline" color="muted">
              {label}
            </Text>
          )}
          <PageImage source={source} pageNumber={index + 1} label={label} />
        </Column>
      ))}
    </Column>
  );
}
