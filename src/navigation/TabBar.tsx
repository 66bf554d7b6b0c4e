import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { PlaybackBar } from '@/components/PlaybackBar';
import { TOOL_ICONS } from '@/components/toolIcons';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  {
    routeName: 'Metronome',
    labelKey: 'common.tools.metronome',
    icon: TOOL_ICONS.metronome,
  },
  {
    routeName: 'Cadence',
    labelKey: 'common.tools.cadence',
    icon: TOOL_ICONS.cadence,
  },
  { routeName: 'History', labelKey: 'common.tabs.history', icon: History },
  { routeName: 'Settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const selectedRouteName = state.routeNames[state.index];
  return (
    <View className="bg-background">
      {selectedRouteName !== 'Metronome' && (
        <PlaybackBar onOpen={() => navigation.navigate('Metronome')} />
      )}
      <View
        className="border-t border-control bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <View
          role="tablist"
          className="w-full max-w-column flex-row self-center"
        >
          {TABS.map(({ routeName, labelKey, icon }) => {
            const isSelected = routeName === selectedRouteName;
            const color = isSelected ? 'accent-text' : 'muted';
            return (
              <Pressable
                key={routeName}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                testID={`tab-${routeName.toLowerCase()}`}
                className="h-13 flex-1 items-center justify-center gap-0.5 pt-1"
              >
                <Icon icon={icon} color={color} size={23} />
                <Text
                  variant="micro"
                  color={color}
                  weight="bold"
                  numberOfLines={1}
                >
                  {t(labelKey)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
