import type { ReactNode } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Row } from './Stack';
import { Text, type ColorName } from './Text';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
  accessory?: ReactNode;
}

export function SectionLabel({ label, color = 'secondaryText', accessory }: SectionLabelProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row justify="space-between" wraps={isLargeText}>
      <Text role="heading" variant="section" color={color}>
        {label}
      </Text>
      {accessory}
    </Row>
  );
}
