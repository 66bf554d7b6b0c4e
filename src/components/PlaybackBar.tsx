import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { COLUMN_CLASS } from '@/ui/theme/layout';

import { BeatIndicator } from './BeatIndicator';

type PlaybackBarProps = { onOpen: () => void };

/** The playing metronome's tempo and Stop, for the other tabs. */
export function PlaybackBar({ onOpen }: PlaybackBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const mode = usePlayback(state => state.config?.mode);
  const bpm = usePlayback(state => state.position.rate);
  const isPaused = usePlayback(state => state.status === 'paused');
  if (mode === undefined) return null;

  return (
    <View className={`${COLUMN_CLASS} pb-2`} testID="playback-bar">
      <View className="flex-row items-center gap-1.5 rounded-[28px] bg-inverse p-1.5">
        <Pressable
          onPress={onOpen}
          accessibilityHint={t('common.playbackBar.openHint')}
          className="min-h-11 flex-1 flex-row items-center gap-3 pl-3.5"
        >
          <BeatIndicator size={14} color="inverse-accent" />
          <View className="flex-1">
            <Text
              variant="action"
              color="inverse-foreground"
              isTabular
              numberOfLines={1}
              testID="playback-bar-bpm-value"
            >
              {`${bpm} ${t('common.rateUnits.metronome')}`}
            </Text>
            <Text variant="micro" color="inverse-muted" numberOfLines={1}>
              {isPaused
                ? t('common.playbackBar.paused')
                : t(`common.modes.metronome.${mode}`)}
            </Text>
          </View>
        </Pressable>
        {isPaused && (
          <IconButton
            label={t('common.playbackBar.resume')}
            icon={Play}
            isIconFilled
            variant="accent"
            onPress={playback.resume}
          />
        )}
        <Button
          label={t('common.playbackBar.stop')}
          icon={Square}
          isIconFilled
          size="small"
          variant="surface"
          onPress={playback.stop}
          testID="playback-bar-stop-button"
        />
      </View>
    </View>
  );
}
