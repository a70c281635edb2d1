import { Text as NativeText } from 'react-native';
import { splitByMatches } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  foldedQuery: string;
}

export function HighlightedText({ text, foldedQuery, ...textProps }: HighlightedTextProps) {
  const { colors } = useTheme();
  const matchStyle = { backgroundColor: colors.highlight, color: colors.text };
  return (
    <Text {...textProps}>
      {splitByMatches(text, foldedQuery).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="search-match" style={matchStyle}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
