import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toCalendarDate } from '@/utils/calendarDate';
import { countRecords, type RecordCounts } from '../backupRecords';
import type { StagedBackup } from '../stageBackup';

const RECORD_KINDS = ['journal', 'days', 'tasks', 'goals'] as const;

interface RestoreSummarySheetProps {
  backup: StagedBackup;
  currentCounts: RecordCounts;
  onConfirm(): void;
  onClose(): void;
}

export function RestoreSummarySheet({
  backup,
  currentCounts,
  onConfirm,
  onClose,
}: RestoreSummarySheetProps): ReactNode {
  const { t, formatDate, formatNumber, formatTime } = useTranslation();
  const { includesFiles } = backup.manifest;
  const createdAt = new Date(backup.manifest.createdAt);
  const backupCounts = countRecords(backup.rawKeys);
  const kinds = includesFiles ? [...RECORD_KINDS, 'files' as const] : RECORD_KINDS;
  return (
    <Sheet title={t('backup.summary.title')} onClose={onClose}>
      <Text color="textSecondary">
        {t('backup.summary.madeOn', {
          date: formatDate(toCalendarDate(createdAt), 'shortWithYear'),
          time: formatTime(getMinuteOfDay(createdAt)),
        })}
      </Text>
      <RowGroup>
        <Row aria-hidden style={[styles.row, styles.headings]}>
          {(['now', 'after'] as const).map((column) => (
            <Text key={column} size="caption" color="textSecondary" align="right" style={styles.count}>
              {t(`backup.summary.${column}`)}
            </Text>
          ))}
        </Row>
        {kinds.map((kind) => {
          const values = {
            kind: t(`backup.summary.kinds.${kind}`),
            now: formatNumber(currentCounts[kind]),
            after: formatNumber(backupCounts[kind]),
          };
          return (
            <Row key={kind} accessible aria-label={t('backup.summary.row', values)} style={styles.row}>
              <Text style={styles.kind}>{values.kind}</Text>
              <Text color="textSecondary" align="right" style={styles.count}>
                {values.now}
              </Text>
              <Text weight="bold" align="right" style={styles.count}>
                {values.after}
              </Text>
            </Row>
          );
        })}
      </RowGroup>
      <Notice
        tone="warning"
        message={t(includesFiles ? 'backup.summary.replacesAll' : 'backup.summary.keepsFiles')}
      />
      <View>
        <Button variant="danger" label={t('backup.summary.confirm')} onPress={onConfirm} />
        <Button variant="link" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  headings: { justifyContent: 'flex-end' },
  kind: { flex: 1 },
  count: { width: 64 },
});
