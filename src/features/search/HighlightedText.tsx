import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '@/components/Text';
import { splitMatches } from '@/domain/searchText';
import { useColors } from '@/theme/useColors';

type HighlightedTextProps = TextProps & { text: string; terms: string[]; prefix?: string };

export function HighlightedText({ text, terms, prefix, ...props }: HighlightedTextProps): ReactNode {
  const colors = useColors();
  const highlightStyle = { backgroundColor: colors['warning-tint'], color: colors.warning };
  return (
    <Text {...props} directionText={text}>
      {prefix}
      {splitMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="search-highlight" style={highlightStyle}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
