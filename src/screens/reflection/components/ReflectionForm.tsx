import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Reflection } from '@/domain/history/reflection';
import {
  createReflectionDraft,
  hasDraftChanges,
  validateReflectionDraft,
  type ReflectionDraft,
} from '@/domain/history/reflectionDraft';
import type { Session } from '@/domain/history/session';
import { useHideWriteFailure } from '@/features/notices/useHideWriteFailure';
import { SessionRow } from '@/features/sessions/SessionRow';
import { useApplication } from '@/hooks/useApplication';
import { useFieldScroll } from '@/screens/reflection/useFieldScroll';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { NavigationHeader } from '@/ui/NavigationHeader';
import { Screen } from '@/ui/Screen';
import { SCROLL_CONTENT_CLASS } from '@/ui/theme/layout';

import { CancelButton } from './CancelButton';
import { MoodPicker } from './MoodPicker';
import { NoteField } from './NoteField';
import { TagPicker } from './TagPicker';

const FIELDS = ['mood', 'note', 'tags'] as const;

type ReflectionFormProps = {
  session: Session;
  reflection: Reflection | undefined;
  onClose: () => void;
};

export function ReflectionForm({
  session,
  reflection,
  onClose,
}: ReflectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { history } = useApplication();
  const hideWriteFailure = useHideWriteFailure();
  const scrollViewRef = useRef<ScrollView>(null);
  const { revealField, handleFieldLayout, handleViewportLayout } =
    useFieldScroll<(typeof FIELDS)[number]>(scrollViewRef);
  const [draft, setDraft] = useState(() => createReflectionDraft(reflection));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { input, hasError } = validateReflectionDraft(draft);

  const updateDraft = (changes: Partial<ReflectionDraft>): void =>
    setDraft(current => ({ ...current, ...changes }));

  const saveDraft = (): void => {
    setWasSubmitted(true);
    hideWriteFailure();
    const invalidField = FIELDS.find(field => hasError[field]);
    if (invalidField) revealField(invalidField);
    if (input && history.saveReflection(session.id, input)) onClose();
  };

  return (
    <Screen
      testID="reflection-screen"
      isScrollable={false}
      header={
        <NavigationHeader
          title={t('reflection.title')}
          leading={
            <CancelButton
              hasChanges={hasDraftChanges(
                draft,
                createReflectionDraft(reflection),
              )}
              onCancel={onClose}
            />
          }
        />
      }
      footer={
        <Button
          label={t('reflection.save')}
          onPress={saveDraft}
          testID="reflection-save-button"
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerClassName={`${SCROLL_CONTENT_CLASS} gap-4`}
      >
        <Card accessible>
          <SessionRow session={session} />
        </Card>
        <View onLayout={event => handleFieldLayout('mood', event)}>
          <MoodPicker
            value={draft.mood}
            onChange={mood => updateDraft({ mood })}
            hasError={wasSubmitted && hasError.mood}
          />
        </View>
        <View onLayout={event => handleFieldLayout('note', event)}>
          <NoteField
            value={draft.note}
            onChange={note => updateDraft({ note })}
            onFocus={() => revealField('note')}
            hasError={hasError.note}
          />
        </View>
        <View onLayout={event => handleFieldLayout('tags', event)}>
          <TagPicker
            tool={session.tool}
            draft={draft}
            onChange={updateDraft}
            onFocus={() => revealField('tags')}
            hasError={hasError.tags}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
