import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { isWebUrl } from '@/domain/markdownEditing';
import { FONT_FAMILIES } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { usePreviewActions } from './PreviewActionsContext';

type InlineSpanProps = {
  type: 'strong' | 'emphasis' | 'strikethrough' | 'code' | 'link';
  url?: string;
  children: ReactNode;
};

/** Inherits its size and colour from the enclosing Text. A link that is not http or https stays plain text. */
export function InlineSpan({ type, url = '', children }: InlineSpanProps): ReactNode {
  const colors = useColors();
  const { requestLink } = usePreviewActions();
  const styleByType: Record<typeof type, TextStyle> = {
    strong: { fontFamily: FONT_FAMILIES.bold },
    emphasis: { fontFamily: FONT_FAMILIES.italic },
    strikethrough: { textDecorationLine: 'line-through' },
    code: { fontFamily: FONT_FAMILIES.monospace, backgroundColor: colors['control-background'] },
    link: { color: colors.accent, textDecorationLine: 'underline' },
  };

  if (type !== 'link') return <NativeText style={styleByType[type]}>{children}</NativeText>;
  if (!isWebUrl(url)) return children;
  return (
    <NativeText role="link" onPress={() => requestLink(url)} style={styleByType.link}>
      {children}
    </NativeText>
  );
}
