import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { POLY_LAYERS, type PolyLayer } from '@/screens/metronome/polyLayers';
import { Text } from '@/ui/Text';

import { BeatLight } from './BeatLight';

const MAX_DOT_SIZE = 22;
/** The length of the time axis on the narrowest phone, less a gap between neighboring dots. */
const MAX_TOTAL_DOT_SIZE = 200;

/** Centers a marker of `width` on step `index` of `count` along the time axis. */
function getMarkerStyle(
  index: number,
  count: number,
  width: number,
): ViewStyle {
  return { left: `${(100 * index) / count}%`, width, marginLeft: -width / 2 };
}

type PolyLaneProps = { layer: PolyLayer; dotSize: number };

function PolyLane({ layer, dotSize }: PolyLaneProps): ReactElement {
  const clickCount = useMetronomeConfig(config => config[layer.countField]);
  const isMuted = useMetronomeConfig(config => config[layer.muteField]);
  const beatCount = useMetronomeConfig(config => config.beatsPerMeasure);
  return (
    <View className="h-7 flex-row items-center">
      <Text
        variant="fixed"
        color={isMuted ? 'muted' : layer.textColor}
        className="w-8"
      >
        {layer.name}
      </Text>
      <View className="h-full flex-1 justify-center">
        <View className="h-0.5 rounded-full bg-track" />
        {Array.from({ length: beatCount }, (_, index) => (
          <View
            key={index}
            className="absolute h-2.5 rounded-full bg-track"
            style={getMarkerStyle(index, beatCount, 2)}
          />
        ))}
        {Array.from({ length: clickCount }, (_, index) => (
          <View
            key={index}
            className="absolute"
            style={[
              getMarkerStyle(index, clickCount, dotSize),
              { height: dotSize },
            ]}
          >
            <View
              className={twJoin(
                'flex-1 rounded-full bg-surface',
                isMuted
                  ? 'border-[1.5px] border-dashed border-muted'
                  : ['border-[2.5px]', layer.borderClass],
              )}
            />
            <BeatLight lane={layer.lane} index={index}>
              <View
                className={twJoin('flex-1 rounded-full', layer.fillClass)}
              />
            </BeatLight>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Both layers' clicks in one cycle, with a tick for each base beat. Screen readers get the dial's caption instead. */
export function PolyLanes(): ReactElement {
  const maxClickCount = useMetronomeConfig(({ polyA, polyB }) =>
    Math.max(polyA, polyB),
  );
  const dotSize = Math.min(
    MAX_DOT_SIZE,
    Math.floor(MAX_TOTAL_DOT_SIZE / maxClickCount),
  );
  return (
    <View aria-hidden testID="metronome-poly-lanes" className="gap-1">
      {POLY_LAYERS.map(layer => (
        <PolyLane key={layer.lane} layer={layer} dotSize={dotSize} />
      ))}
    </View>
  );
}
