import type { ImageSize } from '@fti/domain/receipts/photo';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SourcePhoto } from '@/device/photos/photo';
import { getRotatedSize, moveNearestEdge, type PhotoEdit } from '@/device/photos/photo-edit';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

interface CropPreviewProps {
  photo: SourcePhoto;
  edit: PhotoEdit;
  /** When given, a tap on the photo moves the crop's nearest edge there. */
  onChange?: (edit: PhotoEdit) => void;
}

const styles = StyleSheet.create({
  area: { flex: 1, margin: SPACE.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  outline: { position: 'absolute', borderWidth: 2 },
});

/** Shows the rotated photo as large as fits, dimmed outside its crop. */
export function CropPreview({ photo, edit, onChange }: CropPreviewProps): ReactNode {
  const colors = useColors();
  const [area, setArea] = useState<ImageSize>({ width: 0, height: 0 });
  const rotatedSize = getRotatedSize(photo, edit);
  const scale = Math.min(area.width / rotatedSize.width, area.height / rotatedSize.height);
  const imageSize = { width: photo.width * scale, height: photo.height * scale };
  const { width, height } = getRotatedSize(imageSize, edit);
  const insets = {
    top: edit.insets.top * height,
    bottom: edit.insets.bottom * height,
    left: edit.insets.left * width,
    right: edit.insets.right * width,
  };
  const maskStyle: ViewStyle = {
    borderColor: colors.scrim,
    borderTopWidth: insets.top,
    borderBottomWidth: insets.bottom,
    borderLeftWidth: insets.left,
    borderRightWidth: insets.right,
  };
  return (
    <View style={[styles.area, styles.centered]} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View role="img" aria-label="Photo to send" style={[styles.layer, styles.centered, { width, height }]}>
        <Image
          source={{ uri: photo.uri }}
          style={[styles.layer, imageSize, { transform: [{ rotate: `${edit.rotationDegrees}deg` }] }]}
        />
        <View style={[StyleSheet.absoluteFill, maskStyle]} />
        <View style={[styles.outline, insets, { borderColor: colors.brandAccent }]} />
        {/* A touch's location is relative to the view that it hits, so this one is on top and has no children. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            onChange?.(moveNearestEdge(edit, locationX / width, locationY / height))
          }
        />
      </View>
    </View>
  );
}
