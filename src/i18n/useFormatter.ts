import { getBusinessDate } from '@constancia/domain';
import { createContext, useContext } from 'react';
import { createFormatter } from './formatter';
import type { Formatter } from './formatter';

/** `UserPreferencesProvider` replaces the default once the company's time zone is known. */
export const FormatterContext = createContext(
  createFormatter({ language: 'en', timeZone: 'UTC', today: getBusinessDate(Date.now(), 'UTC') }),
);

export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
