import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { ChecklistEntryInput } from '@/domain/inputSchemas';
import { parseChecklistLines } from '@/domain/listSyntax';
import { useServices } from '@/services/ServicesContext';
import type { ItemForm, Line } from '../itemFormSchema';

const BLANK_LINE: ChecklistEntryInput = { text: '', state: 'unchecked' };

export type LineList = {
  name: 'objectives' | 'checklistEntries';
  lines: Line[];
  /** The line whose field takes the focus when it mounts. */
  focusedLineId: string | undefined;
  appendLines(inputs: ChecklistEntryInput[]): void;
  /** The first line of `text` stays at `index`. Its other lines, or one blank line, are inserted after it. */
  splitLine(index: number, text: string): void;
  moveLine(fromIndex: number, toIndex: number): void;
  removeLine(index: number): void;
};

export function useLineList(form: ItemForm, name: LineList['name']): LineList {
  const { generateId } = useServices();
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name, keyName: 'fieldKey' });
  const [focusedLineId, setFocusedLineId] = useState<string>();
  const toLine = (input: ChecklistEntryInput): Line => ({ ...input, id: generateId() });

  return {
    name,
    lines: fields,
    focusedLineId,
    appendLines: (inputs) => append(inputs.map(toLine), { shouldFocus: false }),
    splitLine(index, text) {
      const [firstInput = BLANK_LINE, ...otherInputs] = parseChecklistLines(text);
      const insertedLines = (otherInputs.length > 0 ? otherInputs : [BLANK_LINE]).map(toLine);
      form.setValue(`${name}.${index}.text`, firstInput.text, { shouldValidate: true });
      insert(index + 1, insertedLines, { shouldFocus: false });
      setFocusedLineId(insertedLines.at(-1)?.id);
    },
    moveLine: move,
    removeLine: remove,
  };
}
