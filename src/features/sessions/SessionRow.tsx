import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TOOL_ICONS } from '@/components/toolIcons';
import type { Session } from '@/domain/history/session';
import { getSessionOutcome } from '@/domain/history/sessionOutcome';
import { useLocale } from '@/hooks/useLocale';
import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';

import { describeSession } from './describeSession';
import { getMood } from './moods';

/** From this text size on, the figures no longer fit beside the title. */
const MIN_STACKED_FONT_SCALE = 1.3;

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
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  const { title, details, count } = describeSession(session, t, locale);
  const markType = getMarkType(session, isUnsaved);

  return (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5">
      <IconBadge
        icon={TOOL_ICONS[session.tool]}
        variant={session.tool === 'cadence' ? 'secondarySoft' : 'accentSoft'}
      />
      <View className={isStacked ? 'flex-1' : 'flex-1 flex-row gap-2'}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <View className="flex-row items-center gap-1.5">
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
          <Text variant="caption" weight="medium" color="muted">
            {`${locale.formatTime(new Date(session.startedAt))} · ${details}`}
          </Text>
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
        <View
          className={
            isStacked
              ? 'flex-row flex-wrap items-baseline gap-x-3'
              : 'items-end'
          }
        >
          <Text variant="row" isTabular>
            {locale.formatDuration(session.activeSec)}
          </Text>
          <Text variant="caption" weight="medium" color="muted">
            {count}
          </Text>
        </View>
      </View>
    </View>
  );
}
