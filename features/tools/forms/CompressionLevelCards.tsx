import type { ReactNode } from 'react';
import { OptionCard } from '@/components/OptionCard';
import { useTranslation } from '@/hooks/useTranslation';
import { COMPRESSION_LEVELS, type CompressionLevel } from '@/services/tools/optionSchemas';

interface CompressionLevelCardsProps {
  value: CompressionLevel | undefined;
  onChange(value: CompressionLevel): void;
}

export function CompressionLevelCards({ value, onChange }: CompressionLevelCardsProps): ReactNode {
  const { t } = useTranslation();
  return COMPRESSION_LEVELS.map((level) => (
    <OptionCard
      key={level}
      title={t(`tools.compress.levels.${level}.title`)}
      subtitle={t(`tools.compress.levels.${level}.description`)}
      isSelected={level === value}
      onPress={() => onChange(level)}
    />
  ));
}
