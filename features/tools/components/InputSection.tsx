import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';
import { InputRow } from './InputRow';
import type { InputFile } from '../inputs/InputFile';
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
  const signedNames = inputs.filter((input) => input.isSigned).map((input) => input.name);
  const isBatch = job !== undefined && job.items.length > 1;

  // Each prop keeps its identity, so that adding the 200th image does not render the other rows again.
  const renderRow = (input: InputFile, index: number): ReactNode => (
    <InputRow
      key={input.id}
      input={input}
      item={isBatch ? findItem(job, input.path) : undefined}
      index={index}
      isLast={index === inputs.length - 1}
      isEditable={!isRunning}
      onMove={canReorder ? files.moveInput : undefined}
      onRequestPassword={files.promptsForPasswords ? files.requestPassword : undefined}
      onRemove={files.removeInput}
    />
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
      {signedNames.length > 0 && tool.id !== 'convertPdfToImages' && (
        <Notice
          tone="warning"
          icon="signature-freehand"
          message={t('tools.inputs.signed', { names: signedNames.join(', ') })}
        />
      )}
    </>
  );
}
