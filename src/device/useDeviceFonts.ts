import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

/**
 * Loads the bundled fonts and returns whether that has ended. After a failure, text uses the system font.
 *
 * expo-font's config plugin is not used: iOS would know the fonts only by their
 * PostScript names (`Manrope-Bold`), and Android by their file names.
 */
export function useDeviceFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Manrope_500Medium,
    Manrope_600SemiBold,
    Manrope_700Bold,
    Manrope_800ExtraBold,
  });
  return isLoaded || error !== null;
}
