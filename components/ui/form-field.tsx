import type { ComponentProps, ReactElement } from 'react';

import { NoticeLine } from './notice';
import { Section } from './section';
import { TextField } from './text-field';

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
