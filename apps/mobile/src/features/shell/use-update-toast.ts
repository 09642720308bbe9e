import { useEffect } from 'react';
import { watchInstallation } from '@/device/installation';
import { useShowToast } from '@/ui/toast';

/** Offers a downloaded update. It never restarts by itself; an update that is not taken applies at the next start. */
export function useUpdateToast(): void {
  const showToast = useShowToast();
  useEffect(
    () =>
      watchInstallation((restart) =>
        showToast({ message: 'A new version is ready', action: { label: 'Update', onPress: restart } }),
      ),
    [showToast],
  );
}
