import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDialField } from '@/screens/cadence/getDialField';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';
import { LinkRow } from '@/ui/LinkRow';
import { Sheet } from '@/ui/Sheet';

import { CadenceFinder } from './CadenceFinder';

export function CadenceFinderRow(): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan } = useCurrentPlan();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card className="py-1">
      <LinkRow
        icon={Footprints}
        label={t('cadence.finder.title')}
        description={t('cadence.finder.description')}
        onPress={() => setIsOpen(true)}
        testID="cadence-finder-button"
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('cadence.finder.title')}
        subtitle={t('cadence.finder.subtitle')}
        testID="cadence-finder-sheet"
      >
        <CadenceFinder
          onPick={spm => {
            updatePlan({ [getDialField(plan.mode)]: spm });
            setIsOpen(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
