import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  buildGroupingAccents,
  listGroupings,
  matchesGrouping,
} from '@/domain/metronome/accentEditing';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

/** Keeps its height without groupings, so that the sheet does not move when the beat count changes. */
export function GroupingPicker(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const accents = useMetronomeConfig(config => config.accents);
  const groupings = listGroupings(
    useMetronomeConfig(config => config.beatsPerMeasure),
  );
  const title = t('metronome.beats.grouping');
  return (
    <View className="mt-1.5 gap-1.5">
      <Text role="heading" variant="label" className="px-1.5">
        {title}
      </Text>
      {groupings.length === 0 ? (
        <Text
          variant="caption"
          weight="medium"
          color="muted"
          className="min-h-11 px-1.5"
        >
          {t('metronome.beats.noGroupings')}
        </Text>
      ) : (
        <View
          role="radiogroup"
          aria-label={title}
          className="flex-row flex-wrap gap-2"
        >
          {groupings.map(grouping => (
            <Chip
              key={grouping.join('+')}
              label={grouping.join('+')}
              role="radio"
              isSelected={matchesGrouping(accents, grouping)}
              onPress={() =>
                updateCurrent({ accents: buildGroupingAccents(grouping) })
              }
              testID={`metronome-grouping-${grouping.join('-')}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
