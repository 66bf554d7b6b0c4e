import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanProfileChart } from '@/components/PlanProfileChart';
import { summarizePlanSnapshot } from '@/domain/cadence/planSummary';
import type { Session } from '@/domain/history/session';
import { useLocale } from '@/hooks/useLocale';
import { Text } from '@/ui/Text';

/** A skip moves the position past `activeSec`, and a session does not store that position. */
const SKIPPABLE_MODES = ['fixedInterval', 'customInterval'];

type SessionProfileProps = { session: Session; testID: string };

/** The profile of a run's plan. An incomplete run also shows the planned time, and its progress if that is known. */
export function SessionProfile({
  session: { mode, completed, activeSec, configSnapshot },
  testID,
}: SessionProfileProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const plan = summarizePlanSnapshot(configSnapshot);
  if (!plan || plan.totalSec === null) return null;

  const hasProgress = !completed && !SKIPPABLE_MODES.includes(mode);
  return (
    <View className="gap-1.5">
      {!completed && (
        <Text variant="caption" color="muted">
          {t('session.figures.planned', {
            duration: formatDuration(plan.totalSec),
          })}
        </Text>
      )}
      <PlanProfileChart
        profile={plan.profile}
        progressSec={hasProgress ? activeSec : undefined}
        height={44}
        testID={testID}
      />
    </View>
  );
}
