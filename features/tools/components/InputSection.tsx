import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';
import { InputRow } from './InputRow';
import { isInputLocked, type InputFile } from '../inputs/InputFile';
import type { InputFiles } from '../inputs/useInputFiles';
import { findItem } from '../jobs/processingJob';
import type { JobRun } from '../jobs/useJobRun';

const MAX_SKELETON_ROW_COUNT = 3;

interface InputSectionProps {
  tool: ToolDefinition;
  files: InputFiles;
  run: JobRun;
  /** Scrolls while a row is dragged past its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function InputSection({ tool, files, run, scrollRef }: InputSectionProps): ReactNode {
  const { t } = useTranslation();
  const { inputs, pendingCount } = files;
  const { job, isRunning } = run;
  const isOrdered = tool.inputMode === 'combined';
  const canReorder = isOrdered && inputs.length > 1;
  const isBatch = job !== undefined && job.items.length > 1;

  function renderButtons(input: InputFile, index: number): ReactNode {
    const { id, name } = input;
    return (
      <>
        {isInputLocked(input) && files.promptsForPasswords && !canReorder && (
          <IconButton
            icon="key-outline"
            color="primary"
            label={t('tools.inputs.enterPassword', { name })}
            onPress={() => files.requestPassword(id)}
          />
        )}
        {canReorder && !input.failure && (
          <>
            <IconButton
              icon="arrow-up"
              label={t('tools.inputs.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => files.moveInput(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('tools.inputs.moveDown', { name })}
              isDisabled={index === inputs.length - 1}
              onPress={() => files.moveInput(index, index + 1)}
            />
          </>
        )}
        <IconButton
          icon="close"
          label={t('tools.inputs.remove', { name })}
          onPress={() => files.removeInput(id)}
        />
      </>
    );
  }

  const renderRow = (input: InputFile, index: number): ReactNode => (
    <InputRow key={input.id} input={input} item={isBatch ? findItem(job, input.path) : undefined}>
      {!isRunning && renderButtons(input, index)}
    </InputRow>
  );

  return (
    <>
      {isOrdered ? (
        <Sortable.Grid
          data={inputs}
          renderItem={({ item, index }) => renderRow(item, index)}
          rowGap={spacing.md}
          overDrag="vertical"
          activeItemScale={1.03}
          sortEnabled={canReorder && !isRunning}
          scrollableRef={scrollRef}
          onDragEnd={({ fromIndex, toIndex }) => files.moveInput(fromIndex, toIndex)}
        />
      ) : (
        inputs.map(renderRow)
      )}
      {files.isLoading && <SkeletonRows rowCount={Math.min(pendingCount || 1, MAX_SKELETON_ROW_COUNT)} />}
      {canReorder && (
        <Text size="caption" color="textSecondary">
          {t('tools.inputs.reorderHint')}
        </Text>
      )}
      {isOrdered && inputs.length + pendingCount < tool.maxInputCount && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('tools.inputs.add')}
          isDisabled={isRunning}
          onPress={files.openSourceSheet}
        />
      )}
      {inputs.some((input) => input.isSigned) && tool.id !== 'convertPdfToImages' && (
        <Notice tone="warning" icon="signature-freehand" message={t('tools.inputs.signed')} />
      )}
    </>
  );
}
