import { createMessage, type Message } from '@/locales/translate';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';
import type { InputFile } from './InputFile';

/** Returns why `tool` cannot run on `inputs`, if it cannot. */
export function findInputProblem(tool: ToolDefinition, inputs: InputFile[]): Message | undefined {
  const usableCount = inputs.filter((input) => !input.failure).length;
  // Elsewhere an unreadable file is skipped, but a merge that lacks a document would look complete.
  const isBlocked = tool.id === 'mergePdf' ? usableCount < inputs.length : usableCount === 0;
  if (isBlocked) return createMessage('tools.inputs.removeUnreadable');
  if (usableCount < tool.minInputCount)
    return createMessage('tools.inputs.tooFew', { count: tool.minInputCount });
  return undefined;
}
