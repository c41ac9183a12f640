import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/theme';

/** Returns true once the fonts have loaded or failed. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.display]: BarlowCondensed_800ExtraBold_Italic,
    [FONTS.heading]: BarlowCondensed_700Bold,
    [FONTS.body]: Barlow_500Medium,
    [FONTS.bodyBold]: Barlow_700Bold,
  });
  return isLoaded || error !== null;
}
