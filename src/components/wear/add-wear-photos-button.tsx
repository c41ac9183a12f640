import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

export function AddWearPhotosButton({ dayId }: Readonly<{ dayId: string }>): ReactNode {
  return (
    <Button
      label="Add tire wear photos"
      variant="secondary"
      icon="camera"
      onPress={() => router.push({ pathname: '/wear-capture', params: { dayId } })}
    />
  );
}
