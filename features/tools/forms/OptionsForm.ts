import type { ComponentType, Ref } from 'react';
import type { InputFile } from '../inputs/InputFile';

export type ToolOptions = Record<string, unknown>;

export interface OptionsFormHandle {
  /** Returns the options for the tool's schema, or undefined after revealing the errors. */
  getOptions(): object | undefined;
}

export interface OptionsFormProps {
  /** The inputs that can be processed, in order. */
  inputs: [InputFile, ...InputFile[]];
  /** From the route, or from the job that is being retried. Not validated. */
  initialOptions: ToolOptions;
  ref: Ref<OptionsFormHandle>;
}

export type OptionsForm = ComponentType<OptionsFormProps>;
