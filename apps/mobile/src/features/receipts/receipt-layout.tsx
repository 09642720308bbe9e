import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Screen, ScrollColumn } from '@/ui/screen';
import { useColors, useIsDesk } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { ReceiptPhoto, type PhotoSource } from './receipt-photo';

interface ReceiptLayoutProps {
  title: string;
  receipt: PhotoSource & { location_id: string };
  footer?: ReactNode;
  children: ReactNode;
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  deskPanes: { flexDirection: 'row' },
  photoPane: { flex: 2 },
  // A PDF's page is wider than a till receipt.
  pdfPane: { flex: 3 },
  stackedPhotoPane: { borderBottomWidth: 2 },
  contentPane: { flex: 3 },
});

/** Shows the photo beside `children` at desk size, and above them on request on a phone. Each pane scrolls. */
export function ReceiptLayout({ title, receipt, footer, children }: ReceiptLayoutProps): ReactNode {
  const colors = useColors();
  const isDesk = useIsDesk();
  const location = useSnapshot().getRow('locations', receipt.location_id);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const photoPaneColors = { backgroundColor: colors.surfaceRaised, borderColor: colors.accent };
  const photoLabel = receipt.is_pdf ? 'PDF' : 'Photo';
  const photoButton = (
    <Button
      label={isPhotoOpen ? 'Hide' : photoLabel}
      icon={ImageIcon}
      variant="onBrand"
      onPress={() => setIsPhotoOpen(!isPhotoOpen)}
    />
  );
  return (
    <Screen
      isWide
      layout="fill"
      title={title}
      subtitle={location?.name}
      headerAction={!isDesk && photoButton}
      footer={footer}
    >
      <View style={[styles.panes, isDesk && styles.deskPanes]}>
        {(isDesk || isPhotoOpen) && (
          <View
            style={[
              receipt.is_pdf ? styles.pdfPane : styles.photoPane,
              !isDesk && styles.stackedPhotoPane,
              photoPaneColors,
            ]}
          >
            <ScrollColumn>
              <ReceiptPhoto source={receipt} />
            </ScrollColumn>
          </View>
        )}
        <View style={styles.contentPane}>
          <ScrollColumn maxWidth={SIZE.formWidth}>{children}</ScrollColumn>
        </View>
      </View>
    </Screen>
  );
}
