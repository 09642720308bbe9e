import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { SheetModal, type SheetHostProps } from './sheet-modal';

let mountedSheetCount = 0;

/**
 * Keeps at most one `Modal` mounted. UIKit refuses a second modal from the same view controller, and a modal
 * that is dismissed while it presents another stays on screen and blocks every touch. A sheet that opens over
 * another, or replaces it, is therefore a window overlay. The first stays a `Modal`, because an overlay would
 * cover the system's share sheet.
 */
export function SheetHost(props: SheetHostProps): ReactNode {
  const [isOverlay] = useState(() => mountedSheetCount > 0);

  useLayoutEffect(() => {
    mountedSheetCount++;
    // Unlike a modal, an overlay leaves the focus in the field that it covers.
    if (isOverlay) Keyboard.dismiss();
    return () => {
      mountedSheetCount--;
    };
  }, [isOverlay]);

  if (!isOverlay) return <SheetModal {...props} />;
  return (
    <FullWindowOverlay>
      {/* As in `Modal`, claiming unhandled touches keeps them from the sheet's React ancestors. */}
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true}>
        {props.children}
      </View>
    </FullWindowOverlay>
  );
}
