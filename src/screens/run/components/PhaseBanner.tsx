import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';
import { useShallow } from 'zustand/react/shallow';

import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import { useLocale } from '@/hooks/useLocale';
import { usePlayback } from '@/hooks/usePlayback';
import type { Formatters } from '@/i18n/createFormatters';
import type { PlaybackState } from '@/stores/playbackStore';
import { Text } from '@/ui/Text';
import { CONTROL_STYLES } from '@/ui/theme/controlStyles';

const TONES = {
  upcoming: { ...CONTROL_STYLES.surface, variant: 'label' },
  countdown: { ...CONTROL_STYLES.accent, variant: 'heading' },
  rest: { ...CONTROL_STYLES.secondary, variant: 'heading' },
  paused: { ...CONTROL_STYLES.inverse, variant: 'heading' },
  interrupted: { ...CONTROL_STYLES.inverse, variant: 'label' },
} as const;

const BANNER_ENTERING = FadeInUp.duration(260);

type Banner = { tone: keyof typeof TONES; title: string; detail?: string };

function describeUpcoming(
  t: TFunction,
  { formatDuration }: Formatters,
  { nextPhase, setNumber, remainingSec }: PlaybackPosition,
): string {
  if (!nextPhase) {
    if (setNumber !== null) return t('run.banner.lastSet');
    return t(
      remainingSec === null
        ? 'run.banner.openEnded'
        : 'run.banner.endsWithChime',
    );
  }
  const { phaseType, rate, durationSec } = nextPhase;
  if (setNumber === null) return t('run.nextRate', { rate });
  const duration = formatDuration(durationSec);
  return phaseType === 'rest'
    ? t('run.banner.nextRest', { duration })
    : t('run.banner.nextSet', { duration, rate });
}

function describeBanner(
  t: TFunction,
  formatters: Formatters,
  { pauseCause, position }: PlaybackState,
): Banner {
  if (pauseCause === 'user')
    return { tone: 'paused', title: t('run.paused.user') };
  if (pauseCause)
    return {
      tone: 'interrupted',
      title: t(`run.paused.${pauseCause}`),
      detail: t(
        pauseCause === 'outputFailure'
          ? 'run.paused.outputFailureHint'
          : 'run.paused.hint',
      ),
    };
  const { segmentType, rate } = position;
  if (segmentType === 'countIn')
    return { tone: 'countdown', title: t('run.banner.countdown') };
  if (segmentType === 'rest') {
    const detail = rate > 0 ? t('run.banner.restCue', { rate }) : undefined;
    return { tone: 'rest', title: t('run.banner.rest'), detail };
  }
  return { tone: 'upcoming', title: describeUpcoming(t, formatters, position) };
}

/** Why the run is paused, or the countdown or rest, or otherwise what comes next. */
export function PhaseBanner(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { tone, title, detail } = usePlayback(
    useShallow(state => describeBanner(t, locale, state)),
  );
  const { className, color, variant } = TONES[tone];
  return (
    <View accessible aria-live="polite" testID="run-banner">
      <Animated.View key={tone} entering={BANNER_ENTERING}>
        <View
          testID={`run-${tone}-banner`}
          className={twJoin(
            'min-h-12 items-center justify-center rounded-3xl px-4 py-1',
            tone === 'rest' && 'flex-row flex-wrap content-center gap-x-3',
            className,
          )}
        >
          <Text
            variant={variant}
            color={color}
            className={twJoin(
              'text-center',
              tone === 'rest' && 'tracking-[3px]!',
            )}
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={color} className="text-center">
              {detail}
            </Text>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
