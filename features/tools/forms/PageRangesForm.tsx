import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import { pageRangesSchema } from '@/services/tools/optionSchemas';
import type { OptionsFormProps } from './OptionsForm';
import { getRangePresets, selectPages, togglePage, type RangeToolId } from './pageSelection';
import { PageStrip } from './PageStrip';
import { readInitialOptions } from './readInitialOptions';

export function PageRangesForm({
  toolId,
  inputs: [input],
  initialOptions,
  ref,
}: OptionsFormProps & { toolId: RangeToolId }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(readInitialOptions(pageRangesSchema, initialOptions).pageRanges ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const pageCount = input.pageCount ?? 0;
  const { pageNumbers, message, isValid } = selectPages(toolId, text, pageCount);
  const note = t(message.key, message.values);

  useImperativeHandle(ref, () => ({
    getOptions() {
      setWasSubmitted(true);
      return isValid ? { pageRanges: text } : undefined;
    },
  }));

  return (
    <>
      <PageStrip
        input={input}
        selectedPageNumbers={pageNumbers}
        isRemoval={toolId === 'deletePages'}
        onPress={(pageNumber) => setText(togglePage(toolId, text, pageCount, pageNumber))}
      />
      <Card>
        <TextField
          label={t(`tools.ranges.labels.${toolId}`)}
          placeholder="1-3, 5"
          // Android shows its full keyboard for this type. Some of its keypads lack the comma or the hyphen.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={text}
          hint={isValid ? note : t('tools.ranges.hint')}
          error={!isValid && (wasSubmitted || text.trim() !== '') ? note : undefined}
          onChangeText={setText}
        />
        <ChipRow>
          {getRangePresets(toolId, pageCount).map((preset) => (
            <Chip
              key={preset.name}
              label={t(`tools.ranges.presets.${preset.name}`)}
              isSelected={preset.text === text}
              onPress={() => setText(preset.text)}
            />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}
