import type { ReactNode } from 'react';
import type { ValidationCode } from '@/domain/fieldSchemas';
import { strings } from '@/i18n/strings';
import { InlineMessage } from './InlineMessage';

function isValidationCode(code: string | undefined): code is ValidationCode {
  return code !== undefined && code in strings.validation;
}

/** `code` is the message of a validation issue. `text` is the value that caused it. */
export function FieldError({ code, text = '' }: { code: string | undefined; text?: string }): ReactNode {
  return isValidationCode(code) && <InlineMessage message={strings.validation[code](text)} />;
}
