import '@dev/preview.css';

import type { PreviewFaults } from '@dev/services/createPreviewServices';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { FaultPanel } from './FaultPanel';

const FONTS = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

type PreviewProps = { services: Services; faults: PreviewFaults };

/** On a wide window, preview.css draws a phone-sized frame and shows the panel beside it. */
export function Preview({
  services,
  faults,
}: PreviewProps): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONTS);
  if (!areFontsLoaded) return null;
  return (
    <div className="preview">
      <main className="preview-phone">
        <App services={services} />
      </main>
      <FaultPanel faults={faults} />
    </div>
  );
}
