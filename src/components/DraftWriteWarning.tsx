import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../store/captureHooks';
import { Notice } from './Notice';

/** Shown while a form's content exists in memory only. */
export function DraftWriteWarning(): ReactElement | null {
  const { t } = useTranslation('delivery');
  const hasWriteFailed = useDrafts((state) => state.hasWriteFailed);
  return hasWriteFailed ? (
    <Notice tone="danger" icon="save-outline" message={t('drafts.writeFailed')} />
  ) : null;
}
