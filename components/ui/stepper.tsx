import type { ReactElement } from 'react';

import { useChangeAnnouncement } from '@/hooks/use-change-announcement';

import { IconButton } from './icon-button';
import { Card, Row } from './layout';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  useChangeAnnouncement(String(value));
  return (
    <Card
      alignItems="center"
      flexDirection="row"
      flexWrap="wrap"
      paddingVertical="$sm"
      paddingRight="$sm"
      gap={0}
    >
      <Text variant="label" flexShrink={1}>
        {label}
      </Text>
      <Row gap="$xxs" marginLeft="auto">
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon="remove"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="title" aria-label={`${label}: ${value}`} minWidth={36} textAlign="center">
          {value}
        </Text>
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon="add"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Card>
  );
}
