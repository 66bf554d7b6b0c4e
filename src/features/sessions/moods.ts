import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

export const MOODS = [
  { value: 1, labelKey: 'reflection.moods.rough', icon: FaceAngry },
  { value: 2, labelKey: 'reflection.moods.hard', icon: FaceSlightlyFrowning },
  { value: 3, labelKey: 'reflection.moods.okay', icon: FaceNeutral },
  { value: 4, labelKey: 'reflection.moods.good', icon: FaceSlightlySmiling },
  { value: 5, labelKey: 'reflection.moods.great', icon: FaceGrinning },
] as const;

export type Mood = (typeof MOODS)[number];

export function getMood(value: number): Mood {
  const mood = MOODS.find(other => other.value === value);
  if (!mood) throw new Error(`value must be from 1 to 5, received ${value}`);
  return mood;
}
