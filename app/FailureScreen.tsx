import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { NewerFormatError } from '@/services/storage/storageHeader';

interface FailureScreenProps {
  error: unknown;
  onRestart(): void;
}

export function FailureScreen({ error, onRestart }: FailureScreenProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isNewerFormat = error instanceof NewerFormatError;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={isNewerFormat ? 'update' : 'alert-outline'}
        title={t(isNewerFormat ? 'common.failure.newerFormatTitle' : 'common.failure.title')}
        message={t(isNewerFormat ? 'common.failure.newerFormatMessage' : 'common.failure.message')}
        action={{ label: t('common.failure.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
