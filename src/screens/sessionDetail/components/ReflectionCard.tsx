import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MOOD_RANGE } from '@/domain/history/reflection';
import { getMood } from '@/features/sessions/moods';
import { useApplication } from '@/hooks/useApplication';
import { useHistory } from '@/hooks/useHistory';
import { selectReflection } from '@/stores/historyStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { DeleteButton } from './DeleteButton';

type ReflectionCardProps = { sessionId: string };

/** The session's reflection with Edit and Delete, or the button that adds one. */
export function ReflectionCard({
  sessionId,
}: ReflectionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history } = useApplication();
  const reflection = useHistory(state => selectReflection(state, sessionId));
  const openForm = (): void => navigation.navigate('Reflection', { sessionId });
  if (!reflection) {
    return (
      <Button
        label={t('reflection.add')}
        icon={NotebookPen}
        variant="surface"
        onPress={openForm}
        testID="detail-reflection-button"
      />
    );
  }

  const { mood, note, tags } = reflection;
  const { icon, labelKey } = getMood(mood);
  return (
    <Card className="gap-3 py-4" testID="detail-reflection-card">
      <View className="flex-row items-center gap-1.5">
        <View className="mr-1.5 size-11 items-center justify-center rounded-full bg-accent">
          <Icon icon={icon} color="accent-foreground" size={26} />
        </View>
        <View accessible className="flex-1">
          <Text variant="row">{t(labelKey)}</Text>
          <Text variant="caption" weight="medium" color="muted">
            {t('reflection.moodScore', { mood, maxMood: MOOD_RANGE.max })}
          </Text>
        </View>
        <IconButton
          label={t('reflection.edit')}
          icon={Pencil}
          onPress={openForm}
          testID="detail-reflection-button"
        />
        <DeleteButton
          label={t('reflection.delete')}
          title={t('reflection.deleteTitle')}
          message={t('reflection.deleteMessage')}
          onDelete={() => history.deleteReflection(sessionId)}
          testID="detail-delete-reflection-button"
        />
      </View>
      {note.trim() !== '' && <Text selectable>{note.trim()}</Text>}
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map(tag => (
            <View
              key={tag}
              className="max-w-full rounded-2xl bg-control px-3 py-1.5"
            >
              <Text variant="caption">{tag}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
