import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

/** Made for a header's `headerContent`. */
export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={[styles.frame, { backgroundColor: colors.card }]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, paddingLeft: spacing.md },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
});
