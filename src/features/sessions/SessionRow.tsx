import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { TOOL_ICONS } from '@/components/toolIcons';
import type { Session } from '@/domain/history/session';
import { getSessionOutcome } from '@/domain/history/sessionOutcome';
import { useLocale } from '@/hooks/useLocale';
import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';
import { useHasLargeText } from '@/ui/useHasLargeText';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { describeSession } from './describeSession';
import { getMood } from './moods';

const MARKS = {
  unsaved: { icon: CircleAlert, color: 'danger' },
  interrupted: { icon: CirclePause, color: 'accent-text' },
} as const;

function getMarkType(
  session: Session,
  isUnsaved: boolean,
): keyof typeof MARKS | null {
  if (isUnsaved) return 'unsaved';
  return getSessionOutcome(session) === 'interrupted' ? 'interrupted' : null;
}

type SessionRowProps = {
  session: Session;
  /** The mood of the session's reflection. */
  mood?: number;
  isUnsaved?: boolean;
};

/** A session in two lines. The caller supplies the surface and the press. */
export function SessionRow({
  session,
  mood,
  isUnsaved = false,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const { title, details, count } = describeSession(session, t, locale);
  const markType = getMarkType(session, isUnsaved);

  return (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5">
      <IconBadge
        icon={TOOL_ICONS[session.tool]}
        variant={session.tool === 'cadence' ? 'secondarySoft' : 'accentSoft'}
      />
      <View className="flex-1">
        <View
          className={twJoin(
            'flex-row justify-between gap-x-3',
            hasLargeText && 'flex-wrap',
          )}
        >
          <View className="shrink flex-row items-center gap-1.5">
            <Text variant="row" numberOfLines={2} className="shrink">
              {title}
            </Text>
            {mood !== undefined && (
              <View
                role="img"
                aria-label={t('session.marks.reflection', {
                  mood: t(getMood(mood).labelKey),
                })}
              >
                <Icon icon={getMood(mood).icon} color="muted" size={15} />
              </View>
            )}
          </View>
          <Text variant="row" isTabular>
            {locale.formatDuration(session.activeSec)}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text
            variant="caption"
            weight="medium"
            color="muted"
            className="shrink"
          >
            {`${locale.formatTime(new Date(session.startedAt))} · ${details}`}
          </Text>
          {!isNarrow && (
            <Text variant="caption" weight="medium" color="muted">
              {count}
            </Text>
          )}
        </View>
        {markType && (
          <View className="mt-0.5 flex-row items-center gap-1">
            <Icon {...MARKS[markType]} size={13} />
            <Text
              variant="caption"
              color={MARKS[markType].color}
              className="shrink"
            >
              {t(`session.marks.${markType}`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
