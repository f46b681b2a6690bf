import { splitFileName } from '@/services/files/fileNames';
import type { ToolOutput } from '@/services/tools/ToolDefinition';

/** Returns, for example, "report split 1-3.pdf" for `inputName` "report.pdf" and `suffix` "split". */
export function getOutputName(inputName: string, output: ToolOutput, suffix?: string): string {
  const parts = [splitFileName(inputName).baseName, suffix, output.label];
  return `${parts.filter(Boolean).join(' ')}.${output.format}`;
}
