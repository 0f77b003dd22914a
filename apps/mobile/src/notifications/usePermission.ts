import { useEffect, useState } from 'react';
import { useIsForeground } from '../hooks/useIsForeground';
import { notifier } from './notifier';
import type { Permission } from './notifier-types';

interface PermissionControl {
  /** Unset until it has been read. */
  permission?: Permission;
  /** Shows the system's prompt. Browsers allow this only in answer to a tap. */
  request: () => void;
}

export function usePermission(): PermissionControl {
  const [permission, setPermission] = useState<Permission>();
  const isForeground = useIsForeground();

  // The user may be coming back from the system's settings.
  useEffect(() => {
    if (isForeground) void notifier.readPermission().then(setPermission);
  }, [isForeground]);

  async function request(): Promise<void> {
    await notifier.requestPermission();
    setPermission(await notifier.readPermission());
  }

  return { permission, request: () => void request() };
}
