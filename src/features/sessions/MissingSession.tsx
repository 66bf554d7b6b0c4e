import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** Replaces a screen whose session was deleted. */
export function MissingSession(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Screen
      testID="missing-session-screen"
      footer={
        <Button label={t('ui.back')} variant="inverse" onPress={closeScreen} />
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon={SearchX}
          title={t('session.missing.title')}
          message={t('session.missing.message')}
        />
      </View>
    </Screen>
  );
}
