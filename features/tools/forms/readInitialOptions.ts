import type { Schema } from 'yup';
import type { ToolOptions } from './OptionsForm';

function isFieldValid(schema: Schema, name: string, options: ToolOptions): boolean {
  try {
    return schema.validateSyncAt(name, options) !== undefined;
  } catch {
    // Also thrown for a name that the schema does not have.
    return false;
  }
}

/** Returns the valid fields of `options`, completed with the defaults of `schema`. */
export function readInitialOptions<Options>(schema: Schema<Options>, options: ToolOptions): Partial<Options> {
  const validEntries = Object.entries(options).filter(([name]) => isFieldValid(schema, name, options));
  return schema.cast(Object.fromEntries(validEntries), { assert: false });
}
