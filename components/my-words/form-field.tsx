import type { ComponentProps, ReactElement } from 'react';

import { NoticeLine } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';

type FormFieldProps = ComponentProps<typeof TextField> & { error?: string };

/** A text field with its label above it and its error below. */
export function FormField({ error, ...fieldProps }: FormFieldProps): ReactElement {
  return (
    <Section title={fieldProps.label}>
      <TextField {...fieldProps} />
      {error && <NoticeLine message={error} icon="alert-circle" color="dangerText" />}
    </Section>
  );
}
