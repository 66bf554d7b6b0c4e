import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLayerBSoundId } from '@/domain/metronome/getLayerBSoundId';
import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { SoundPickerSheet } from '@/features/soundPicker/SoundPickerSheet';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { POLY_LAYERS, type PolyLayer } from '@/screens/metronome/polyLayers';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldGrid } from '@/ui/FieldGrid';
import { IconButton } from '@/ui/IconButton';
import { Stepper } from '@/ui/Stepper';

type LayerFieldsProps = { layer: PolyLayer };

function LayerFields({ layer }: LayerFieldsProps): ReactElement {
  const { lane, name, countField, soundField, muteField } = layer;
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const clickCount = useMetronomeConfig(config => config[countField]);
  const isMuted = useMetronomeConfig(config => config[muteField]);
  const volume = useMetronomeConfig(config => config.volume);
  const soundId = useMetronomeConfig(config =>
    lane === 'a' ? config.soundId : getLayerBSoundId(config),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const soundTitle = t('metronome.poly.layerSound', { name });
  const soundName = t(`common.sounds.${soundId}`);

  return (
    <View className="gap-2">
      <Stepper
        label={t('metronome.poly.layer', { name })}
        value={clickCount}
        range={METRONOME_RANGES.polyClickCount}
        onChange={count => updateCurrent({ [countField]: count })}
        testID={`metronome-poly-${lane}`}
      />
      <View className="flex-row items-center gap-1">
        <Button
          label={soundName}
          aria-label={`${soundTitle}, ${soundName}`}
          size="small"
          variant={layer.buttonVariant}
          onPress={() => setIsPickerOpen(true)}
          className="flex-1 px-1!"
          testID={`metronome-poly-${lane}-sound-button`}
        />
        <IconButton
          label={t('metronome.poly.muteLayer', { name })}
          icon={isMuted ? VolumeX : Volume2}
          variant={isMuted ? 'inverse' : layer.buttonVariant}
          role="switch"
          aria-checked={isMuted}
          onPress={() => updateCurrent({ [muteField]: !isMuted })}
          testID={`metronome-poly-${lane}-mute-button`}
        />
      </View>
      <SoundPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={soundTitle}
        soundId={soundId}
        volume={volume}
        onChange={selectedId => updateCurrent({ [soundField]: selectedId })}
      />
    </View>
  );
}

export function PolyPanel(): ReactElement {
  return (
    <Card className="pt-3 pb-3.5">
      <FieldGrid>
        {POLY_LAYERS.map(layer => (
          <LayerFields key={layer.lane} layer={layer} />
        ))}
      </FieldGrid>
    </Card>
  );
}
