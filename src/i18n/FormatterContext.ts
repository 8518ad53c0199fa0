import { createContext, use } from 'react';
import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** The returned formatter changes when the calendar date or the locale changes. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) throw new Error('FormatterContext has no provider above this component');
  return formatter;
}
