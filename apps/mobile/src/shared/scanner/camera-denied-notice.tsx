import { useState, type ReactNode } from 'react';
import { openSystemSettings } from '@/device/system-settings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useIsCompact } from '@/ui/window-space';

/** `alternative` completes the sentence "Allow it in settings, or ...". */
export function CameraDeniedNotice({ alternative }: { alternative: string }): ReactNode {
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);
  const message = useIsCompact() ? undefined : `Allow it in settings, or ${alternative}.`;
  return (
    <Notice tone="warning" title="Camera access is off" message={message}>
      <Button
        label="Open settings"
        variant="secondary"
        shape="compact"
        onPress={openSystemSettings ?? (() => setShowsBrowserSteps(true))}
      />
      {showsBrowserSteps && (
        <Sheet title="Allow the camera in your browser" onClose={() => setShowsBrowserSteps(false)}>
          <Text>1. Tap the icon to the left of the web address.</Text>
          <Text>2. Open the site's permissions and allow Camera.</Text>
          <Text>3. Reload this page. Your work is saved.</Text>
        </Sheet>
      )}
    </Notice>
  );
}
