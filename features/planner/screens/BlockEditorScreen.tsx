import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { RootStackParamList, ScreenProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toCalendarDate } from '@/utils/calendarDate';
import type { Block } from '../block';
import { getNewFormValues, getStoredFormValues } from '../blockForm';
import { BlockForm } from '../components/BlockForm';
import { suggestEndMin, suggestStartMin } from '../freeTime';
import { useBlocks } from '../useBlocks';

const OTHER_DAY_START_MIN = 9 * 60;

type EditorProps = RootStackParamList['BlockEditor'] & { blocks: Block[] };

export function BlockEditorScreen({ route: { params } }: ScreenProps<'BlockEditor'>): ReactNode {
  const { t } = useTranslation();
  const { blocks, isLoading } = useBlocks(params.date);
  if (isLoading) {
    return (
      <Screen title={t(params.blockId ? 'planner.editor.editTitle' : 'planner.editor.newTitle')}>
        <ScrollContent>
          <SkeletonRows />
        </ScrollContent>
      </Screen>
    );
  }
  const Editor = params.blockId ? StoredBlockEditor : NewBlockEditor;
  return <Editor key={params.blockId} {...params} blocks={blocks} />;
}

function NewBlockEditor({ date, startMin: tappedMin, blocks }: EditorProps): ReactNode {
  const now = useNow('minute');
  const startMin =
    tappedMin ??
    suggestStartMin(blocks, date === toCalendarDate(now) ? getMinuteOfDay(now) : OTHER_DAY_START_MIN);
  const initialValues = getNewFormValues(date, { startMin, endMin: suggestEndMin(blocks, startMin) });
  return <BlockForm initialValues={initialValues} storedBlock={undefined} />;
}

function StoredBlockEditor({ blockId, blocks }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedBlock = blocks.find((block) => block.id === blockId);
  // Keeps the form on screen while it closes after a delete or a move to another date.
  const [openedBlock] = useState(storedBlock);
  if (openedBlock)
    return (
      <BlockForm initialValues={getStoredFormValues(openedBlock)} storedBlock={storedBlock ?? openedBlock} />
    );
  return (
    <Screen title={t('planner.editor.editTitle')}>
      <EmptyState
        icon="calendar-remove"
        title={t('planner.editor.missingTitle')}
        message={t('planner.editor.missingMessage')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
