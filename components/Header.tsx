import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasTabBar } from '@/hooks/useBottomInset';
import { useTranslation } from '@/hooks/useTranslation';
import { BrandGradient } from './BrandGradient';
import { HeaderButton, type HeaderAction } from './HeaderButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A line above the title. */
  overline?: string;
  actions?: HeaderAction[];
  /** Shown inside the card, below the title. */
  headerContent?: ReactNode;
}

/** The floating gradient card. Screens outside the tabs get a back button. */
export function Header({ title, subtitle, overline, actions = [], headerContent }: HeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const hasTabBar = useHasTabBar();
  const { t } = useTranslation();
  const renderCaption = (text: string | undefined): ReactNode =>
    text ? (
      <Text size="caption" weight="semibold" color="onAccent" numberOfLines={1}>
        {text}
      </Text>
    ) : null;
  return (
    <BrandGradient style={styles.card}>
      <View style={styles.row}>
        {!hasTabBar && (
          <HeaderButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View style={styles.titles}>
          {renderCaption(overline)}
          <Text role="heading" size="title" color="onAccent" numberOfLines={2}>
            {title}
          </Text>
          {renderCaption(subtitle)}
        </View>
        {actions.map((action) => (
          <HeaderButton key={action.icon} {...action} />
        ))}
      </View>
      {headerContent}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: 10,
    marginTop: spacing.sm,
    borderRadius: radius.header,
    padding: 14,
    gap: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
