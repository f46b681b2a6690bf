import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { spacing } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { BlockFiles } from '@/features/planner/components/BlockFiles';
import { useNow } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getDefaultFocusMin, stepFocusMin } from '../focusRules';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '../focusSession';
import { createFocusStore } from '../focusStore';
import { BlockChooser } from './BlockChooser';
import { FocusDial } from './FocusDial';

const LENGTH_SHORTCUTS_MIN = [5, 15, 25, 45, 60, 90, 120, 180];

interface SessionSetupProps {
  blocks: readonly Block[];
  initialBlockId: string | undefined;
  onStart(block: Block | undefined): void;
}

export function SessionSetup({ blocks, initialBlockId, onStart }: SessionSetupProps): ReactNode {
  const { t, formatDuration } = useTranslation();
  const { startSession } = useFeatureStore(createFocusStore);
  const now = useNow('minute');
  const [{ blockId, chosenMin }, setChoice] = useState<{ blockId?: string; chosenMin?: number }>({
    blockId: initialBlockId,
  });
  const block = blocks.find(({ id }) => id === blockId);
  const plannedMin = chosenMin ?? getDefaultFocusMin(block, now);
  const chooseLength = (lengthMin: number): void => setChoice({ blockId, chosenMin: lengthMin });

  function startChosenSession(): void {
    onStart(block);
    void startSession(plannedMin, block);
  }

  return (
    <Screen
      title={t('focus.title')}
      subtitle={t('focus.setupSubtitle')}
      footer={<Button icon="play" label={t('focus.start')} onPress={startChosenSession} />}
    >
      <ScrollContent>
        <BlockChooser
          blocks={blocks.filter((other) => !other.done || other === block)}
          selectedBlock={block}
          onSelect={(selectedBlock) => setChoice({ blockId: selectedBlock?.id })}
        />
        {block && <BlockFiles block={block} />}
        <View style={styles.length}>
          <Row style={styles.stepper}>
            <IconButton
              icon="minus"
              color="primary"
              background="primaryTint"
              label={t('focus.shorter')}
              isDisabled={plannedMin <= MIN_FOCUS_MIN}
              onPress={() => chooseLength(stepFocusMin(plannedMin, -1))}
            />
            <FocusDial
              size={200}
              progress={plannedMin / MAX_FOCUS_MIN}
              value={String(plannedMin)}
              caption={t('focus.minutes')}
              label={t('focus.sessionLength', { duration: formatDuration(plannedMin) })}
            />
            <IconButton
              icon="plus"
              color="primary"
              background="primaryTint"
              label={t('focus.longer')}
              isDisabled={plannedMin >= MAX_FOCUS_MIN}
              onPress={() => chooseLength(stepFocusMin(plannedMin, 1))}
            />
          </Row>
          <View role="radiogroup" style={styles.shortcuts}>
            {LENGTH_SHORTCUTS_MIN.map((lengthMin) => (
              <Chip
                key={lengthMin}
                role="radio"
                label={formatDuration(lengthMin)}
                isSelected={lengthMin === plannedMin}
                onPress={() => chooseLength(lengthMin)}
              />
            ))}
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  length: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  stepper: { justifyContent: 'space-evenly' },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    maxWidth: 340,
    alignSelf: 'center',
  },
});
