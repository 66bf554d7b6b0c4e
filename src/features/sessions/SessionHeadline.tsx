import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { Session } from '@/domain/history/session';
import { getSessionOutcome } from '@/domain/history/sessionOutcome';
import { useLocale } from '@/hooks/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CONTROL_STYLES } from '@/ui/theme/controlStyles';

import { describeSession, getModeName } from './describeSession';
import { useDayFormatter } from './useDayFormatter';
import { useToday } from './useToday';

const SEC_PER_HOUR = 3600;

const OUTCOME_STYLES = {
  completed: { icon: Check, ...CONTROL_STYLES.secondarySoft },
  endedEarly: { icon: Flag, ...CONTROL_STYLES.surface },
  interrupted: { icon: CirclePause, ...CONTROL_STYLES.accentSoft },
};

type SessionHeadlineProps = { session: Session; testIdPrefix: string };

/** How a session ended, its duration, and what and when it was. */
export function SessionHeadline({
  session,
  testIdPrefix,
}: SessionHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatDay = useDayFormatter(useToday());
  const outcome = getSessionOutcome(session);
  const { icon, className, color } = OUTCOME_STYLES[outcome];
  const { title } = describeSession(session, t, locale);
  const modeName = getModeName(session, t);
  const startTime = locale
    .formatTime(new Date(session.startedAt))
    .replace(' ', '\u00a0');

  return (
    <View className="items-center pb-2">
      <View
        className={twJoin(
          'min-h-8 max-w-full flex-row items-center gap-2 rounded-full px-4 py-1',
          className,
        )}
      >
        <Icon icon={icon} color={color} size={16} />
        <Text role="heading" variant="button" color={color} className="shrink">
          {t(`session.outcomes.${session.tool}.${outcome}`)}
        </Text>
      </View>
      <Text
        variant={session.activeSec < SEC_PER_HOUR ? 'tempo' : 'display'}
        testID={`${testIdPrefix}-duration-value`}
        className="mt-1"
      >
        {locale.formatDuration(session.activeSec)}
      </Text>
      {title !== modeName && (
        <Text variant="row" className="text-center">
          {title}
        </Text>
      )}
      <Text
        variant="label"
        weight="semibold"
        color="muted"
        className="text-center"
      >
        {`${modeName} · ${formatDay(session.localDate)}, ${startTime}`}
      </Text>
    </View>
  );
}
