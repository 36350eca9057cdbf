import type { ReactElement } from 'react';
import { IconText } from '../IconText';

/** The company's directions to a customer's door. */
export function AccessNote({ note }: { note: string | null | undefined }): ReactElement | null {
  return note ? <IconText icon="key-outline" text={note} tone="info" /> : null;
}
