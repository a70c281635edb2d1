import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../config/layout';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

export function LargeHeader({ title, actions }: HeaderProps) {
  return (
    <Row style={[styles.header, styles.large]}>
      <Column fills>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      <Row gap={4}>{actions}</Row>
    </Row>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** A cross instead of an arrow, for an editor. */
  isClosable?: boolean;
  /** Drawn instead of the centred title. */
  children?: ReactNode;
}

export function StackHeader({ title, actions, isClosable, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isClosable ? 'close' : 'chevron-back'}
        label={t(isClosable ? 'common.close' : 'common.back')}
        onPress={closeScreen}
      />
      <Column fills>
        {children ?? (
          <Text
            role="heading"
            variant="stackTitle"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Column>
      <Row gap={4} justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.gutter - 2, marginBottom: 6 },
  large: { paddingLeft: spacing.gutter },
  actions: { minWidth: sizes.touchTarget },
});
