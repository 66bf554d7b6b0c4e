import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import { useLocale } from '@/hooks/useLocale';
import { usePlayback } from '@/hooks/usePlayback';
import type { Formatters } from '@/i18n/createFormatters';
import { Text } from '@/ui/Text';
import type { TextVariant } from '@/ui/theme/typography';

const VALUE_ENTERING = ZoomIn.duration(220);
const MIN_RING_SIZES = { run: 285, tempo: 215 };
/** A rest of 10:00 needs a ring this much larger for the same text size. */
const LONG_VALUE_FACTOR = 1.3;

type Readout = {
  valueType: 'countdown' | 'rest' | 'spm';
  label: string;
  value: string;
  caption: string;
};

function describeWork(
  t: TFunction,
  { formatDuration, formatNumber }: Formatters,
  position: PlaybackPosition,
): string {
  const duration = formatDuration(position.phaseRemainingSec ?? 0);
  if (position.setNumber !== null) return t('run.ring.leftInSet', { duration });
  if (position.nextPhase) return t('run.ring.changesIn', { duration });
  return t('cadence.perFoot', { rate: formatNumber(position.rate / 2) });
}

function describeReadout(
  t: TFunction,
  formatters: Formatters,
  position: PlaybackPosition,
): Readout {
  const { segmentType, rate, nextPhase } = position;
  if (segmentType === 'countIn') {
    return {
      valueType: 'countdown',
      label: t('run.ring.startsIn'),
      value: String(position.countInRemaining),
      caption: t('run.nextRate', { rate }),
    };
  }
  if (segmentType === 'rest' && nextPhase) {
    return {
      valueType: 'rest',
      label: t('run.ring.restEndsIn'),
      value: formatters.formatDuration(position.phaseRemainingSec ?? 0),
      caption: t('run.nextRate', { rate: nextPhase.rate }),
    };
  }
  return {
    valueType: 'spm',
    label: t('run.ring.stepsPerMinute'),
    value: String(rate),
    caption: describeWork(t, formatters, position),
  };
}

function getValueVariant(ringSize: number, value: string): TextVariant {
  const size = value.length > 4 ? ringSize / LONG_VALUE_FACTOR : ringSize;
  if (size >= MIN_RING_SIZES.run) return 'run';
  return size >= MIN_RING_SIZES.tempo ? 'tempo' : 'display';
}

type RingReadoutProps = { ringSize: number };

/** The text inside the ring. It follows the ring's size, not the system text size. */
export function RingReadout({ ringSize }: RingReadoutProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { valueType, label, value, caption } = usePlayback(
    useShallow(state => describeReadout(t, locale, state.position)),
  );
  const setNumber = usePlayback(state => state.position.setNumber);
  const isLarge = ringSize >= MIN_RING_SIZES.run;
  const animationKey =
    valueType === 'countdown' ? value : `${valueType}-${setNumber}`;
  return (
    <View accessible className="items-center">
      <Text
        variant={isLarge ? 'fixed' : 'micro'}
        weight="semibold"
        color="muted"
      >
        {label}
      </Text>
      <Animated.View key={animationKey} entering={VALUE_ENTERING}>
        <Text
          variant={getValueVariant(ringSize, value)}
          isTabular={valueType === 'rest'}
          className="px-1"
          testID={`run-${valueType}-value`}
        >
          {value}
        </Text>
      </Animated.View>
      <Text
        variant={isLarge ? 'action' : 'fixed'}
        color={valueType === 'rest' ? 'secondary' : 'accent-text'}
        isTabular
        testID="run-caption"
      >
        {caption}
      </Text>
    </View>
  );
}
