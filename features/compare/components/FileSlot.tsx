import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { isInputLocked } from '@/features/tools/inputs/InputFile';
import type { InputFiles } from '@/features/tools/inputs/useInputFiles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Slot } from '../ComparedDocument';

/** Names the file in one slot. A press chooses another. */
export function FileSlot({ slot, files }: { slot: Slot; files: InputFiles }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [input] = files.inputs;
  const slotName = t(`viewer.compare.slots.${slot}`);

  function describeInput(): string {
    if (!input) return t(files.isLoading ? 'common.loading' : 'viewer.compare.choose');
    if (input.failure) return t('viewer.compare.unreadable');
    return isInputLocked(input)
      ? t('library.protected')
      : t('library.pageCount', { count: input.pageCount ?? 0 });
  }

  const emptyStyle = { borderColor: colors.primary, backgroundColor: colors.primaryTint };
  return (
    <TouchableCard
      label={[slotName, input?.name, describeInput()].filter(Boolean).join(', ')}
      onPress={files.openSourceSheet}
      style={[
        styles.slot,
        !input && [styles.empty, emptyStyle],
        input?.failure && { borderColor: colors.danger },
      ]}
    >
      <View style={styles.texts}>
        <Text size="caption" weight="bold" color={input ? 'text' : 'primary'} numberOfLines={2}>
          {input?.name ?? slotName}
        </Text>
        <Text size="caption" color={input?.failure ? 'danger' : 'textSecondary'} numberOfLines={1}>
          {describeInput()}
        </Text>
      </View>
      {files.isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={input ? 'chevron-down' : 'plus'} size={20} color={input ? 'textSecondary' : 'primary'} />
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  empty: { borderStyle: 'dashed' },
  texts: { flex: 1 },
});
