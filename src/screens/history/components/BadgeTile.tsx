import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { BadgeStatus } from '@/domain/history/badgeAwards';
import { toLocalDate, type LocalDate } from '@/domain/history/localDate';
import { BadgeMedal } from '@/features/sessions/BadgeMedal';
import { useDayFormatter } from '@/features/sessions/useDayFormatter';
import { Text } from '@/ui/Text';

/** Two tiles fit the narrowest phone at the default text size. */
const MIN_TILE_WIDTH = 132;

type BadgeTileProps = { status: BadgeStatus; today: LocalDate };

export function BadgeTile({ status, today }: BadgeTileProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const formatDay = useDayFormatter(today);
  const { id, earnedAt, progress, target } = status;
  const isEarned = earnedAt !== null;
  const name = t(`history.badges.${id}.name`);
  const goal = t(`history.badges.${id}.goal`);
  const statusText = isEarned
    ? formatDay(toLocalDate(new Date(earnedAt)))
    : t(`history.badges.${id}.progress`, { progress, target });

  return (
    <View
      accessible
      role="group"
      aria-label={t(
        isEarned ? 'history.badges.earnedLabel' : 'history.badges.lockedLabel',
        { name, goal, status: statusText },
      )}
      testID={`history-${id}-badge`}
      className={twJoin(
        'shrink grow items-center rounded-card px-2.5 pt-3 pb-3.5',
        isEarned ? 'bg-surface shadow-card' : 'bg-surface/50',
      )}
      style={{ flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) }}
    >
      <BadgeMedal badgeId={id} isEarned={isEarned} />
      <Text
        variant="row"
        color={isEarned ? 'foreground' : 'muted'}
        className="mt-1 text-center"
      >
        {name}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        color="muted"
        className="text-center"
      >
        {goal}
      </Text>
      <View className="grow items-center justify-end gap-1 pt-2">
        {!isEarned && (
          <View className="h-1.5 w-24 overflow-hidden rounded-full bg-track">
            <View
              className="h-full rounded-full bg-muted"
              style={{ width: `${(100 * progress) / target}%` }}
            />
          </View>
        )}
        <Text
          variant="caption"
          weight="bold"
          color={isEarned ? 'accent-text' : 'muted'}
          className="text-center"
        >
          {statusText}
        </Text>
      </View>
    </View>
  );
}
