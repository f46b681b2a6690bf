import { useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';
import { InputListSheet } from './InputListSheet';
import { InputRow } from './InputRow';
import { SignatureNotice } from './SignatureNotice';
import type { InputFile } from '../inputs/InputFile';
import type { InputFiles } from '../inputs/useInputFiles';
import { findItem } from '../jobs/processingJob';
import type { JobRun } from '../jobs/useJobRun';

const MAX_SKELETON_ROW_COUNT = 3;
const COLLAPSED_ROW_COUNT = 3;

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
  const [isListOpen, setIsListOpen] = useState(false);
  // Rows that can be dragged are not virtualized, so a long list is collapsed and opens in a sheet.
  const isCollapsed = inputs.length + pendingCount > MAX_BATCH_FILE_COUNT;
  const failedCount = inputs.filter((input) => input.failure).length;
  const isOrdered = tool.inputMode === 'combined';
  const canReorder = isOrdered && inputs.length > 1;
  const isBatch = job !== undefined && job.items.length > 1;

  // Each prop keeps its identity, so that adding a file does not render the other rows again.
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
          data={isCollapsed ? inputs.slice(0, COLLAPSED_ROW_COUNT) : inputs}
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
      {isCollapsed && failedCount > 0 && (
        <Notice tone="warning" message={t('tools.inputs.leftOut', { count: failedCount })} />
      )}
      {isCollapsed && !files.isLoading && (
        <Button
          variant="secondary"
          icon="format-list-numbered"
          label={t('tools.inputs.showAll', { count: inputs.length })}
          isDisabled={isRunning}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && <InputListSheet files={files} onClose={() => setIsListOpen(false)} />}
      {canReorder && !isCollapsed && (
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
      {tool.id !== 'convertPdfToImages' && <SignatureNotice inputs={inputs} />}
    </>
  );
}
