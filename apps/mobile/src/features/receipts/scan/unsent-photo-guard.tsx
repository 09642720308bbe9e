import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/ui/sheet';

/** The Back buttons of the header and of Android dispatch `GO_BACK`. The iOS back swipe dispatches `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back closes the screen and drops its photo. */
export function UnsentPhotoGuard({
  photoCount,
  onDiscard,
}: {
  photoCount: number;
  onDiscard: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={photoCount === 1 ? 'Discard this photo?' : `Discard these ${photoCount} photos?`}
      message="This receipt has not been sent. Sending works with no signal too."
      confirmLabel={photoCount === 1 ? 'Discard photo' : 'Discard photos'}
      onConfirm={() => {
        navigation.dispatch(blockedAction);
        onDiscard();
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
