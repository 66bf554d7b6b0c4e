import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Metronome from 'lucide-react-native/icons/metronome';

import type { Tool } from '@/domain/history/session';

export const TOOL_ICONS: Record<Tool, LucideIcon> = {
  metronome: Metronome,
  cadence: Footprints,
};
