import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getDraftOrder, isAutomaticDraft, type Draft } from '../services/capture/draft';
import { useDrafts } from '../store/captureHooks';
import { ChoiceSheet } from './ChoiceSheet';
import { Notice } from './Notice';

const DRAFT_ICONS = { proof: 'create-outline', incident: 'alert-circle-outline' } as const;

interface DraftResumeBannerProps {
  /** One line, without the scans that wait for GPS: for Scan, which counts those itself. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Leads back to the unfinished proofs and incidents. It renders nothing when there are none. */
export function DraftResumeBanner({ compact, style }: DraftResumeBannerProps): ReactElement {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const allDrafts = useDrafts((state) => state.drafts);
  const drafts = allDrafts.filter((draft): boolean => !isAutomaticDraft(draft));
  const waitingCount = allDrafts.length - drafts.length;
  const onlyDraft = drafts.length === 1 ? drafts[0] : undefined;

  function describeDraft(draft: Draft): string {
    return draft.kind === 'proof'
      ? t('drafts.proof', { count: draft.scans.length })
      : t('drafts.incident');
  }

  function openDraft(draftId: string): void {
    const draft = drafts.find(({ id }) => id === draftId);
    if (!draft) return;
    const orderId = getDraftOrder(draft).id;
    // `pop` returns to a form that is already open, so that a draft never has two.
    if (draft.kind === 'proof') navigation.navigate('Proof', { orderId, draftId }, { pop: true });
    else navigation.navigate('Incident', { orderId }, { pop: true });
  }

  const message = onlyDraft ? getDraftOrder(onlyDraft).customer.address : t('drafts.notSaved');
  return (
    <>
      {waitingCount > 0 && !compact && (
        <Notice
          testID="waiting-scans-banner"
          icon="locate-outline"
          style={style}
          title={t('drafts.waiting', { count: waitingCount })}
          message={t('drafts.waitingAdvice', { count: waitingCount })}
          action={{ label: t('drafts.view'), onPress: () => navigation.navigate('ScanRun') }}
        />
      )}
      {drafts.length > 0 && (
        <Notice
          testID="draft-banner"
          tone="info"
          icon="create-outline"
          style={style}
          title={
            onlyDraft
              ? describeDraft(onlyDraft)
              : t('drafts.several', { draftCount: drafts.length })
          }
          message={compact ? undefined : message}
          action={{
            label: t('drafts.resume'),
            onPress: () => (onlyDraft ? openDraft(onlyDraft.id) : setIsSheetVisible(true)),
          }}
        />
      )}
      {drafts.length > 1 && (
        <ChoiceSheet
          visible={isSheetVisible}
          title={t('drafts.choose')}
          options={drafts.map((draft) => ({
            value: draft.id,
            label: getDraftOrder(draft).customer.address,
            description: `${getDraftOrder(draft).receiptNumber} · ${describeDraft(draft)}`,
            icon: DRAFT_ICONS[draft.kind],
          }))}
          value={null}
          onSelect={openDraft}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
