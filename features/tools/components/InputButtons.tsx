import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/hooks/useTranslation';
import { isInputLocked, type InputFile } from '../inputs/InputFile';

export interface InputButtonsProps {
  input: InputFile;
  index: number;
  isLast: boolean;
  onMove?(fromIndex: number, toIndex: number): void;
  onRequestPassword?(id: string): void;
  onRemove(id: string): void;
}

export function InputButtons({
  input,
  index,
  isLast,
  onMove,
  onRequestPassword,
  onRemove,
}: InputButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { id, name } = input;
  const needsPassword = onRequestPassword !== undefined && isInputLocked(input);
  return (
    <>
      {needsPassword && (
        <IconButton
          icon="key-outline"
          color="primary"
          label={t('tools.inputs.enterPassword', { name })}
          onPress={() => onRequestPassword(id)}
        />
      )}
      {onMove && !needsPassword && !input.failure && (
        <>
          <IconButton
            icon="arrow-up"
            label={t('tools.inputs.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('tools.inputs.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </>
      )}
      <IconButton icon="close" label={t('tools.inputs.remove', { name })} onPress={() => onRemove(id)} />
    </>
  );
}
