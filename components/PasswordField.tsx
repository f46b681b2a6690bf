import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'common.hideText' : 'common.showText')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={toggle}
    />
  );
}
