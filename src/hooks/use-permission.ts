import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PermissionState } from '@/services/permission-state';

import { useServices } from './use-services';

/** Reads a permission, again each time the rider returns. Is null until read, or if unreadable. */
export function usePermission(
  getPermission: () => Promise<PermissionState>,
): PermissionState | null {
  const isInForeground = useStore(useServices().appActivity, (state) => state.isInForeground);
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isInForeground && isFocused) getPermission().then(setPermission, () => setPermission(null));
  }, [getPermission, isInForeground, isFocused]);

  return permission;
}
