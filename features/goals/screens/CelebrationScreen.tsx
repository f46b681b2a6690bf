import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/components/BrandGradient';
import { Button } from '@/components/Button';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/routes';
import { radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { CelebrationArtwork } from '../components/CelebrationArtwork';
import { MedalRow } from '../components/MedalRow';
import { useGoal } from '../useGoals';

function getMessageName(dayCount: number): 'week' | 'month' | 'hundred' | 'year' {
  if (dayCount < 30) return 'week';
  if (dayCount < 100) return 'month';
  return dayCount < 365 ? 'hundred' : 'year';
}

export function CelebrationScreen({ route, navigation }: ScreenProps<'Celebration'>): ReactNode {
  const { goalId, dayCount } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { record: goal, ...recordState } = useGoal(goalId);
  if (!goal) return <MissingRecordScreen section="goals" {...recordState} />;
  return (
    <BrandGradient style={styles.fill}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top }]}>
        <CelebrationArtwork dayCount={dayCount} />
        <View style={styles.texts}>
          <Text role="heading" size="display" color="onAccent" align="center" style={styles.title}>
            {t('goals.celebration.title', { count: dayCount })}
          </Text>
          <Text size="heading" weight="semibold" color="onAccent" align="center" numberOfLines={2}>
            {goal.title}
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottomInset + spacing.xs }]}>
        <Text weight="semibold" align="center">
          {t(`goals.celebration.messages.${getMessageName(dayCount)}`)}
        </Text>
        <MedalRow streakDayCount={dayCount} size={56} />
        <Button label={t('goals.celebration.action')} onPress={navigation.goBack} />
      </View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, overflow: 'hidden' },
  texts: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  title: { fontSize: 32, lineHeight: 48 },
  sheet: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
