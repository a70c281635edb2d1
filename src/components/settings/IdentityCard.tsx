import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar } from '../ui/Avatar';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface IdentityCardProps {
  displayName: string;
  /** Shown when `displayName` is empty. */
  fallbackName: string;
  details: string;
}

export function IdentityCard({ displayName, fallbackName, details }: IdentityCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard>
      <Row gap={14}>
        {!isLargeText && <Avatar name={displayName} size={54} tone="primary" />}
        <Column fills gap={2}>
          <Text variant="stackTitle" color="onBrand">
            {displayName || fallbackName}
          </Text>
          <Text variant="metadata" color="onBrandSecondary" selectable>
            {details}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
