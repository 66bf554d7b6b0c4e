import { useEffect, useState } from 'react';

import { getTempoField } from '@/domain/metronome/configEditing';
import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { appendTap, calculateTapRate, MAX_TAP_GAP_MS } from '@/domain/tapTempo';
import { useApplication } from '@/hooks/useApplication';
import { useServices } from '@/services/ServicesContext';

type TapTempo = {
  /** The number of taps that the tempo is averaged over; 0 once the series has ended. */
  tapCount: number;
  registerTap: () => void;
};

export function useTapTempo(): TapTempo {
  const { clock, haptics } = useServices();
  const { settings, metronomeConfigs } = useApplication();
  const [displayedTaps, setDisplayedTaps] = useState<number[]>([]);

  useEffect(() => {
    if (displayedTaps.length === 0) return;
    const timeout = setTimeout(() => setDisplayedTaps([]), MAX_TAP_GAP_MS);
    return () => clearTimeout(timeout);
  }, [displayedTaps]);

  const registerTap = (): void => {
    const lastTapTimes = appendTap(
      settings.store.getState().lastTapTimes,
      clock.getMonotonicMs(),
    );
    haptics.playSelection();
    settings.updateSettings({ lastTapTimes });
    setDisplayedTaps(lastTapTimes);

    const bpm = calculateTapRate(lastTapTimes, METRONOME_RANGES.bpm);
    if (bpm === null) return;
    const { mode } = metronomeConfigs.store.getState().current;
    metronomeConfigs.updateCurrent({ [getTempoField(mode)]: bpm });
  };

  return { tapCount: displayedTaps.length, registerTap };
}
