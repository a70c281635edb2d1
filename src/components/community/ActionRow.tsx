import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../ui/Stack';

/** Far above the action's, so that the content takes the spare width of a shared line. */
const CONTENT_GROWTH = 1000;

interface ActionRowProps {
  /** The width below which `children` would wrap badly, at the default text size. */
  minContentWidth: number;
  action: ReactNode;
  children: ReactNode;
}

/** Content with a button at its end. Without room for both, the button takes its own line. */
export function ActionRow({ minContentWidth, action, children }: ActionRowProps) {
  const flexBasis = minContentWidth * useWindowDimensions().fontScale;
  return (
    <Row wraps>
      <View style={{ flexGrow: CONTENT_GROWTH, flexShrink: 1, flexBasis }}>{children}</View>
      <View style={{ flexGrow: 1 }}>{action}</View>
    </Row>
  );
}
