import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import EarOff from 'lucide-react-native/icons/ear-off';
import Flag from 'lucide-react-native/icons/flag';

import type { PracticeOption } from '@/domain/metronome/practiceOptions';

export const OPTION_ICONS: Record<PracticeOption, LucideIcon> = {
  measureLimit: Flag,
  gapTrainer: EarOff,
  swing: AudioWaveform,
};
