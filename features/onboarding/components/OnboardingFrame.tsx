import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { BrandGradient } from '@/components/BrandGradient';
import { HeaderButton } from '@/components/HeaderButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface OnboardingFrameProps {
  stepIndex: number;
  stepCount: number;
  onBack?(): void;
  children: ReactNode;
}

/** The app's name on the gradient, above a sheet that holds the current step. */
export function OnboardingFrame({ stepIndex, stepCount, onBack, children }: OnboardingFrameProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <BrandGradient style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.hero}>
        <Image aria-hidden source={logo} contentFit="contain" style={styles.logo} />
        <Text role="heading" size="display" color="onAccent">
          {t('common.appName')}
        </Text>
        {stepIndex === 0 && (
          <Text color="onAccent" align="center">
            {t('onboarding.tagline')}
          </Text>
        )}
      </View>
      {onBack && (
        <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
          <HeaderButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottomInset }]}>
        <Row gap="xs" accessible aria-label={t('onboarding.step', { stepNumber: stepIndex + 1, stepCount })}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.stepMark,
                { backgroundColor: index <= stepIndex ? colors.primary : colors.border },
              ]}
            />
          ))}
        </Row>
        {children}
      </View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  logo: { width: 120, height: 120, flexShrink: 1 },
  backButton: { position: 'absolute', left: spacing.lg },
  sheet: {
    maxHeight: '72%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    padding: spacing.xl - spacing.xs,
    gap: spacing.md,
  },
  stepMark: { width: 28, height: 4, borderRadius: radius.full },
});
