import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { getDraftOrder, type Draft } from '../services/capture/draft';
import { useDrafts } from '../store/captureHooks';
import { ChoiceSheet } from './ChoiceSheet';
import { Notice } from './Notice';

const DRAFT_ICONS = { proof: 'create-outline', incident: 'alert-circle-outline' } as const;

interface DraftResumeBannerProps {
  /** Passed to Proof, for a banner on the Scan screen. */
  returnsToScan?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Leads back to the unfinished proofs and incidents. It renders nothing when there are none. */
export function DraftResumeBanner({
  returnsToScan,
  style,
}: DraftResumeBannerProps): ReactElement | null {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const drafts = useDrafts(
    useShallow((state) =>
      state.drafts.filter((draft) => draft.kind === 'incident' || !draft.isAutomatic),
    ),
  );
  const latestDraft = drafts.at(-1);
  if (!latestDraft) return null;

  function openDraft(draft: Draft): void {
    const orderId = getDraftOrder(draft).id;
    if (draft.kind === 'proof') navigation.navigate('Proof', { orderId, returnsToScan });
    else navigation.navigate('Incident', { orderId });
  }

  const hasSeveralDrafts = drafts.length > 1;
  return (
    <>
      <Notice
        testID="draft-banner"
        tone="info"
        icon="create-outline"
        style={style}
        title={
          hasSeveralDrafts
            ? t('drafts.several', { draftCount: drafts.length })
            : t(`drafts.${latestDraft.kind}`)
        }
        message={
          hasSeveralDrafts ? t('drafts.notSaved') : getDraftOrder(latestDraft).customer.address
        }
        action={{
          label: t('drafts.resume'),
          onPress: () => (hasSeveralDrafts ? setIsSheetVisible(true) : openDraft(latestDraft)),
        }}
      />
      {hasSeveralDrafts && (
        <ChoiceSheet
          visible={isSheetVisible}
          title={t('drafts.choose')}
          options={drafts.map((draft) => ({
            value: draft.id,
            label: getDraftOrder(draft).customer.address,
            description: `${t(`drafts.${draft.kind}`)} · ${getDraftOrder(draft).receiptNumber}`,
            icon: DRAFT_ICONS[draft.kind],
          }))}
          value={null}
          onSelect={(draftId) => openDraft(drafts.find(({ id }) => id === draftId) ?? latestDraft)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
