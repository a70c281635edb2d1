import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text, type ColorName } from './Text';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
  accessory?: ReactNode;
}

export function SectionLabel({ label, color = 'secondaryText', accessory }: SectionLabelProps) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="section" color={color}>
        {label}
      </Text>
      {accessory}
    </Row>
  );
}
