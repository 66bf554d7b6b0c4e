import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  includesTag,
  MAX_TAG_LENGTH,
  normalizeTags,
} from '@/domain/history/reflection';
import {
  listDraftTags,
  listRecentTags,
  type ReflectionDraft,
} from '@/domain/history/reflectionDraft';
import type { Tool } from '@/domain/history/session';
import { useHistory } from '@/hooks/useHistory';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/FieldError';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

type TagPickerProps = {
  tool: Tool;
  draft: ReflectionDraft;
  onChange: (changes: Partial<ReflectionDraft>) => void;
  onFocus: () => void;
  hasError: boolean;
};

export function TagPicker({
  tool,
  draft,
  onChange,
  onFocus,
  hasError,
}: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const sessions = useHistory(state => state.sessions);
  const reflections = useHistory(state => state.reflections);
  const [isTyping, setIsTyping] = useState(false);
  // A deselected tag stays in the list, at the same index.
  const [listedTags, setListedTags] = useState(() =>
    normalizeTags([
      ...t(`reflection.suggestedTags.${tool}`, { returnObjects: true }),
      ...listRecentTags(sessions, reflections, tool),
      ...draft.tags,
    ]),
  );

  const toggleTag = (tag: string): void =>
    onChange({
      tags: includesTag(draft.tags, tag)
        ? draft.tags.filter(other => !includesTag([tag], other))
        : [...draft.tags, tag],
    });

  const confirmTypedTags = (): void => {
    if (hasError) return;
    const tags = listDraftTags(draft);
    setListedTags(normalizeTags([...listedTags, ...tags]));
    onChange({ tags, typedTags: '' });
    setIsTyping(false);
  };

  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted" className="px-1.5">
        {t('reflection.tags')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {listedTags.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={includesTag(draft.tags, tag)}
            onPress={() => toggleTag(tag)}
            testID="reflection-tag-chip"
          />
        ))}
        {!isTyping && (
          <Button
            label={t('reflection.addTag')}
            icon={Plus}
            size="small"
            variant="surface"
            onPress={() => setIsTyping(true)}
            testID="reflection-add-tag-button"
          />
        )}
      </View>
      {isTyping && (
        <View className="mt-1.5">
          <TextField
            label={t('reflection.newTag')}
            value={draft.typedTags}
            onChangeText={typedTags => onChange({ typedTags })}
            onSubmitEditing={confirmTypedTags}
            onFocus={onFocus}
            submitBehavior="submit"
            autoFocus
            testID="reflection-tag-input"
          />
        </View>
      )}
      {hasError && (
        <FieldError
          message={t('reflection.tagError', { maxLength: MAX_TAG_LENGTH })}
          testID="reflection-tag-error"
        />
      )}
    </View>
  );
}
