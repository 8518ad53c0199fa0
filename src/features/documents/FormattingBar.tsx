import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { Text } from '@/components/Text';
import { MARKDOWN_FORMATS, type MarkdownFormat } from '@/domain/markdownEditing';
import { strings } from '@/i18n/strings';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACE.sm },
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  italic: { fontFamily: FONT_FAMILIES.italic },
});

const SYMBOLS: Record<MarkdownFormat, ReactNode> = {
  heading: <Text variant="label">H</Text>,
  bold: <Text variant="label">B</Text>,
  italic: <Text style={styles.italic}>I</Text>,
  bullet: <Icon name="list" size={22} />,
  task: <Icon name="checkbox-outline" size={22} />,
  link: <Icon name="link" size={22} />,
  code: <Icon name="code-slash" size={22} />,
};

export function FormattingBar({ onFormat }: { onFormat(format: MarkdownFormat): void }): ReactNode {
  return (
    <ScreenFooter variant="toolbar">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {MARKDOWN_FORMATS.map((format) => (
          <Pressable
            key={format}
            aria-label={strings.documents.formats[format]}
            onPress={() => onFormat(format)}
            style={styles.button}
          >
            {SYMBOLS[format]}
          </Pressable>
        ))}
        <IconButton
          icon="chevron-down"
          label={strings.documents.hideKeyboard}
          hasFrame={false}
          onPress={() => Keyboard.dismiss()}
        />
      </ScrollView>
    </ScreenFooter>
  );
}
