import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

interface PromptFormProps {
  label: string;
  submitLabel: string;
  initialText?: string;
  inputProps?: Pick<TextFieldProps, 'keyboardType' | 'secureTextEntry' | 'placeholder' | 'hint'>;
  /** Returns an error to show beside the field. On success it must close the dialog. */
  onSubmit(text: string): string | void | Promise<string | void>;
}

/** A dialog that asks for one line of text. It is open while it is rendered. */
export function PromptDialog({
  title,
  message,
  onClose,
  ...formProps
}: PromptFormProps & Pick<DialogProps, 'title' | 'message' | 'onClose'>): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}

// The text lives inside the portal: state outside it reaches the input a render late and moves the cursor.
function PromptForm({
  label,
  submitLabel,
  initialText = '',
  inputProps,
  onSubmit,
}: PromptFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function submitText(): Promise<void> {
    setIsBusy(true);
    setError((await onSubmit(text)) ?? undefined);
    setIsBusy(false);
  }

  const InputField = inputProps?.secureTextEntry ? PasswordField : TextField;
  return (
    <>
      <InputField
        {...inputProps}
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitText} />
    </>
  );
}
