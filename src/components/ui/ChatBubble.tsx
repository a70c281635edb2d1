import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';

export function ChatBubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.primary },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
