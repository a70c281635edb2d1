import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { BrandGradient } from '../ui/HeroCard';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';

const AVATAR_SIZE = 32;

/** The assistant's side of the chat: its avatar, then a column of bubbles and cards. */
export function AssistantMessageRow({ children }: { children: ReactNode }) {
  return (
    <Row align="flex-start">
      <BrandGradient style={styles.avatar}>
        <Logo size={20} />
      </BrandGradient>
      <Column fills gap={spacing.smallGap}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
