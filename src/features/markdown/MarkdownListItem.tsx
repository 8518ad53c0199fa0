import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/controls/Pressable';
import { Column, Row } from '@/components/layout';
import { StateIndicator } from '@/components/StateIndicator';
import { Text } from '@/components/Text';
import { stripMarkdown } from '@/domain/documents';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import type { ListItemMeta } from './markdownParser';
import { usePreviewActions } from './PreviewActionsContext';

/** Pads the 24-point indicator to a 44-point target without indenting it. */
const CHECKBOX_PADDING = 10;

const styles = StyleSheet.create({ checkbox: { padding: CHECKBOX_PADDING, marginLeft: -CHECKBOX_PADDING } });

export function MarkdownListItem({ listNumber, task, children }: ListItemMeta & { children: ReactNode }): ReactNode {
  const { toggleTask } = usePreviewActions();
  const { playHaptic } = useServices();
  return (
    <Row alignItems="flex-start">
      {task ? (
        <Pressable
          role="checkbox"
          aria-checked={task.isChecked}
          aria-label={stripMarkdown(task.text) || strings.documents.formats.task}
          isRepeatable
          onPress={() => {
            playHaptic('selection');
            toggleTask(task.lineIndex);
          }}
          style={styles.checkbox}
        >
          <StateIndicator state={task.isChecked ? 'done' : 'unchecked'} />
        </Pressable>
      ) : (
        <Column minWidth={24} paddingRight={6} paddingVertical={3}>
          <Text color="secondary-color">{listNumber === null ? '•' : `${listNumber}.`}</Text>
        </Column>
      )}
      <Column flex={1} paddingVertical={task ? CHECKBOX_PADDING + 1 : 3}>
        {children}
      </Column>
    </Row>
  );
}
