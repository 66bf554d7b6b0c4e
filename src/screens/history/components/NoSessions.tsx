import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOOL_ICONS } from '@/components/toolIcons';
import { TOOLS } from '@/domain/history/session';
import type { SessionFilter } from '@/domain/history/sessionList';
import { TOOL_TAB_NAMES } from '@/features/sessions/toolTabNames';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

type NoSessionsProps = { filter: SessionFilter };

export function NoSessions({ filter }: NoSessionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tools = filter === 'all' ? TOOLS : [filter];
  return (
    <EmptyState
      icon={filter === 'all' ? History : TOOL_ICONS[filter]}
      title={t(`history.empty.${filter}.title`)}
      message={t(`history.empty.${filter}.message`)}
    >
      {tools.map((tool, index) => (
        <Button
          key={tool}
          label={t(`history.openTool.${tool}`)}
          icon={TOOL_ICONS[tool]}
          variant={index === 0 ? 'accent' : 'surface'}
          onPress={() =>
            navigation.navigate('Tabs', { screen: TOOL_TAB_NAMES[tool] })
          }
          testID={`history-open-${tool}-button`}
        />
      ))}
    </EmptyState>
  );
}
