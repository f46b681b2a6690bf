import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { showToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { JournalAutosave } from '../JournalAutosave';
import { countCharacters, MAX_ENTRY_LENGTH } from '../journalEntry';
import { createJournalStore } from '../journalStore';

const SAVE_STATE_BADGES = {
  saved: { tone: 'success', icon: 'check' },
  saving: { tone: 'neutral', icon: 'dots-horizontal' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface EntryEditorProps {
  title: string;
  subtitle: string;
  date: CalendarDate;
  storedText: string;
}

export function EntryEditor({ date, storedText, ...titles }: EntryEditorProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { appLifecycle } = useServices();
  const { saveText } = useFeatureStore(createJournalStore);
  const [isNewEntry] = useState(storedText === '');
  const [text, setText] = useState(storedText);
  // Undo restores this, because the last text before a clearing by backspace is a single character.
  const [longestText, setLongestText] = useState(storedText);
  const [refusedLength, setRefusedLength] = useState<number>();
  const [autosave] = useState(() => new JournalAutosave((nextText) => saveText(date, nextText)));
  const saveState = useStore(autosave.store, (state) => state.saveState);
  const isBlank = text.trim() === '';
  const limit = formatNumber(MAX_ENTRY_LENGTH);

  const offerUndoIfCleared = useEffectEvent(() => {
    if (!isBlank || longestText.trim() === '') return;
    const action = { label: t('common.undo'), onPress: () => void saveText(date, longestText) };
    showToast({ message: t('journal.deleted'), icon: 'trash-can-outline', action });
  });

  useEffect(() => {
    const removeListener = appLifecycle.addListener(() => void autosave.flush());
    return () => {
      removeListener();
      void autosave.flush();
      offerUndoIfCleared();
    };
  }, [appLifecycle, autosave]);

  function changeText(nextText: string): void {
    const length = countCharacters(nextText);
    setRefusedLength(length > MAX_ENTRY_LENGTH ? length : undefined);
    if (length > MAX_ENTRY_LENGTH) return;
    setText(nextText);
    if (nextText.length >= longestText.length) setLongestText(nextText);
    autosave.setText(nextText);
  }

  const footer = (
    <Row>
      <Text size="caption" color="textSecondary" style={styles.count}>
        {`${formatNumber(countCharacters(text))} / ${limit}`}
      </Text>
      {(!isBlank || saveState === 'failed') && (
        <Badge {...SAVE_STATE_BADGES[saveState]} label={t(`journal.saveState.${saveState}`)} />
      )}
    </Row>
  );

  return (
    <Screen {...titles} footer={footer}>
      <View style={styles.content}>
        {refusedLength !== undefined && (
          <Notice
            tone="warning"
            message={t('journal.tooLong', { length: formatNumber(refusedLength), limit })}
          />
        )}
        {saveState === 'failed' && (
          <Notice
            tone="danger"
            message={t('journal.saveFailed')}
            action={{ label: t('common.retry'), onPress: () => void autosave.flush() }}
          />
        )}
        <Card style={styles.page}>
          <TextInput
            multiline
            autoFocus={isNewEntry}
            label={t('journal.entry')}
            placeholder={t('journal.placeholder')}
            value={text}
            onChangeText={changeText}
            onBlur={() => void autosave.flush()}
            style={styles.input}
          />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  page: { flex: 1, padding: 0 },
  input: { flex: 1, padding: spacing.lg, paddingTop: spacing.lg, lineHeight: 24 },
  count: { flex: 1, paddingVertical: spacing.xs },
});
