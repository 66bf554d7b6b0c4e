import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { BadgeId } from '@/domain/history/badge';
import { Icon } from '@/ui/Icon';

const BADGE_ICONS: Record<BadgeId, LucideIcon> = {
  firstBeat: Play,
  weekStreak: Flame,
  monthStreak: CalendarCheck,
  hourClub: Hourglass,
  club170: Gauge,
  rampMaster: TrendingUp,
  polymath: Shapes,
  reflective: NotebookPen,
};

type BadgeMedalProps = { badgeId: BadgeId; isEarned: boolean };

export function BadgeMedal({
  badgeId,
  isEarned,
}: BadgeMedalProps): ReactElement {
  return (
    <View className={twJoin('rounded-full p-1', isEarned && 'bg-accent-soft')}>
      <View
        className={twJoin(
          'size-12.5 items-center justify-center rounded-full',
          isEarned ? 'bg-accent' : 'bg-track',
        )}
      >
        <Icon
          icon={BADGE_ICONS[badgeId]}
          color={isEarned ? 'accent-foreground' : 'muted'}
          size={24}
        />
      </View>
    </View>
  );
}
