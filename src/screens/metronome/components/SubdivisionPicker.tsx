import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import {
  SUBDIVISIONS,
  type Subdivision,
} from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

import { NoteGlyph } from './NoteGlyph';

const NOTATIONS: Record<Subdivision, { noteCount: number; beamCount: number }> =
  {
    quarter: { noteCount: 1, beamCount: 0 },
    eighth: { noteCount: 2, beamCount: 1 },
    triplet: { noteCount: 3, beamCount: 1 },
    sixteenth: { noteCount: 4, beamCount: 2 },
  };

/** Gives two columns on a phone, and one at a large text size. */
const MIN_OPTION_WIDTH = 136;

export function SubdivisionPicker(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const selectedSubdivision = useMetronomeConfig(config => config.subdivision);
  return (
    <View
      role="radiogroup"
      aria-label={t('metronome.subdivision.title')}
      className="flex-row flex-wrap gap-2"
    >
      {SUBDIVISIONS.map(subdivision => {
        const isSelected = subdivision === selectedSubdivision;
        const notation = NOTATIONS[subdivision];
        return (
          <Pressable
            key={subdivision}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateCurrent({ subdivision })}
            testID={`metronome-subdivision-${subdivision}`}
            style={{ flexBasis: MIN_OPTION_WIDTH * Math.max(1, fontScale) }}
            className={twJoin(
              'shrink grow items-center rounded-tile px-2 pt-3 pb-4 shadow-card',
              isSelected ? 'bg-inverse' : 'bg-surface',
            )}
          >
            <NoteGlyph
              {...notation}
              color={isSelected ? 'inverse-accent' : 'foreground'}
            />
            <Text
              variant="row"
              color={isSelected ? 'inverse-foreground' : 'foreground'}
              className="mt-2"
            >
              {t(`common.subdivisions.${subdivision}`)}
            </Text>
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'inverse-muted' : 'muted'}
            >
              {t('metronome.subdivision.clickCount', {
                count: notation.noteCount,
              })}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
