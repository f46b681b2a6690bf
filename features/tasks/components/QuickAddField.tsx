import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { TextInput } from '@/components/TextInput';
import { showToast } from '@/components/Toast';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_TASK_TITLE_LENGTH } from '../task';

interface QuickAddFieldProps {
  label: string;
  onSubmit(title: string): void;
}

/** Keeps the keyboard open after each task, so that a list can be typed in one go. */
export function QuickAddField({ label, onSubmit }: QuickAddFieldProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const title = text.trim();

  function submitTitle(): void {
    if (title.length > MAX_TASK_TITLE_LENGTH) {
      showToast({ tone: 'danger', message: t('tasks.errors.tooLong', { maxLength: MAX_TASK_TITLE_LENGTH }) });
    } else if (title !== '') {
      setText('');
      onSubmit(title);
    }
  }

  return (
    <Row gap="xs" style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <TextInput
        label={label}
        placeholder={label}
        value={text}
        returnKeyType="done"
        submitBehavior={title === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={setText}
        onSubmitEditing={submitTitle}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up-circle"
        color="primary"
        label={t('tasks.quickAdd.submit')}
        isDisabled={title === ''}
        onPress={submitTitle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.button, borderWidth: 1, paddingLeft: 14, marginBottom: spacing.xs },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
