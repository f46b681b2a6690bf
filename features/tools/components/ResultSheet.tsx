import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { FileRow } from '@/features/library/components/FileRow';
import { RenameDialog } from '@/features/library/components/RenameDialog';
import type { LibraryFile } from '@/features/library/libraryFile';
import { useFileActions } from '@/features/library/useFileActions';
import { useLibraryFiles } from '@/features/library/useLibraryFiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { ResultHeading } from './ResultHeading';
import { ResultNotices } from './ResultNotices';
import { ToolPickerSheet } from './ToolPickerSheet';
import type { ProcessingJob } from '../jobs/processingJob';
import { summarizeResult } from '../jobs/summarizeResult';
import type { JobRun } from '../jobs/useJobRun';

const MAX_LISTED_FILE_COUNT = 2;

interface ResultSheetProps {
  run: JobRun;
  /** Called after Save to Library has closed the sheet. */
  onSave?(): void;
}

/** Opens when a job ends with outputs. They are in the Library already, so closing it loses nothing. */
export function ResultSheet(props: ResultSheetProps): ReactNode {
  const { job, isResultOpen } = props.run;
  return job && isResultOpen && <OpenResultSheet {...props} job={job} />;
}

function OpenResultSheet({ run, job, onSave }: ResultSheetProps & { job: ProcessingJob }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openFile, shareFiles, saveToDevice, deleteFiles, progressDialog, deletionDialog } =
    useFileActions();
  const { files } = useLibraryFiles(job.outputFileIds);
  const [renamedFile, setRenamedFile] = useState<LibraryFile>();
  const [isChoosingTool, setIsChoosingTool] = useState(false);
  const summary = summarizeResult(job, run.inputs, files);
  const [firstFile] = files;

  function confirmOutputs(): void {
    run.closeResult();
    showToast({ tone: 'success', message: t('tools.result.saved') });
    onSave?.();
  }

  function discardOutputs(): void {
    void deleteFiles(files, run.dismissJob);
  }

  function openReminderTask(): void {
    run.closeResult();
    navigation.push('TaskEditor', { fileIds: files.map(({ id }) => id) });
  }

  const links: ButtonProps[] = [
    { label: t('attachments.remindMe'), onPress: openReminderTask },
    { label: t('tools.result.saveToDevice'), onPress: () => saveToDevice(files) },
    { label: t('tools.result.useInTool'), onPress: () => setIsChoosingTool(true) },
    { label: t('common.discard'), variant: 'dangerLink', onPress: discardOutputs },
  ];

  if (!firstFile) return null;
  if (progressDialog) return progressDialog;
  if (deletionDialog) return deletionDialog;
  if (isChoosingTool) return <ToolPickerSheet files={files} onClose={() => setIsChoosingTool(false)} />;
  if (renamedFile) return <RenameDialog file={renamedFile} onClose={() => setRenamedFile(undefined)} />;
  return (
    <Sheet onClose={run.closeResult}>
      <ResultHeading summary={summary} outputCount={files.length} />
      <ResultNotices run={run} job={job} summary={summary} />
      {files.slice(0, MAX_LISTED_FILE_COUNT).map((file) => (
        <FileRow
          key={file.id}
          file={file}
          control={
            <IconButton
              icon="pencil-outline"
              label={t('tools.result.rename', { name: file.name })}
              onPress={() => setRenamedFile(file)}
            />
          }
          onPress={() => openFile(file)}
        />
      ))}
      {files.length > MAX_LISTED_FILE_COUNT && (
        <Text size="caption" color="textSecondary" align="center">
          {t('tools.result.moreFiles', { count: files.length - MAX_LISTED_FILE_COUNT })}
        </Text>
      )}
      <Button icon="folder-download-outline" label={t('tools.result.save')} onPress={confirmOutputs} />
      <Row>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('common.open')}
          onPress={() => openFile(firstFile)}
          style={styles.fill}
        />
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => shareFiles(files)}
          style={styles.fill}
        />
      </Row>
      <View style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} variant="link" {...link} style={styles.link} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  link: { width: '50%' },
});
