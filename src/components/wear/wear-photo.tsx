import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePhotoUri } from '@/hooks/use-photo-uri';

interface WearPhotoProps {
  /** Null leaves an empty frame. */
  photoId: string | null;
  /** Omit it where the text beside the photo already names it. */
  label?: string;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
}

export function WearPhoto({ photoId, label, style }: Readonly<WearPhotoProps>): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden={label === undefined}
      style={[styles.frame, { backgroundColor: colors.divider }, style]}
    >
      {photoId === null ? (
        <Icon name="camera" color="textMuted" />
      ) : (
        <PhotoImage photoId={photoId} label={label ?? ''} />
      )}
    </View>
  );
}

function PhotoImage({ photoId, label }: Readonly<{ photoId: string; label: string }>): ReactNode {
  const uri = usePhotoUri(photoId);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View accessible role="img" aria-label={`${label} not downloaded yet`}>
        <Icon name="download" color="textMuted" />
      </View>
    );
  }
  // A disk cache would keep a copy after the photo is deleted.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.chip,
  },
});
