import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface ListSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A full-height sheet for a virtualized list and its search field. It is open while it is rendered. */
export function ListSheet({ title, onClose, children }: ListSheetProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.sm,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <Overlay onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.panel, panelStyle]}>
          <Row>
            <Text role="heading" size="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" background="fill" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  container: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
