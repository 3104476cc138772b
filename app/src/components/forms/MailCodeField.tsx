import { TextField } from './TextField';

export const MAIL_CODE_LENGTH = 6;

interface MailCodeFieldProps {
  label?: string;
  value: string;
  error?: string | null;
  /** Receives digits only, so a pasted "123 456" works. */
  onChange: (code: string) => void;
}

export function MailCodeField({
  label = 'Code from the e-mail',
  value,
  error,
  onChange,
}: MailCodeFieldProps) {
  return (
    <TextField
      label={label}
      placeholder="6 digits"
      inputMode="numeric"
      autoComplete="one-time-code"
      inputClassName={value ? 'font-semibold text-xl tracking-[6px]' : undefined}
      value={value}
      error={error}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, MAIL_CODE_LENGTH))}
    />
  );
}
