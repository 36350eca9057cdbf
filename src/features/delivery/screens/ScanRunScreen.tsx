import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { MistakeDialog, type MistakeSubject } from '../../../components/MistakeDialog';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { Typography } from '../../../components/Typography';
import { useScanRun } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';
import { RunEntryCard } from '../components/RunEntryCard';

export function ScanRunScreen(): ReactElement {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const entries = useScanRun((run) => run.entries);
  const [mistakeSubject, setMistakeSubject] = useState<MistakeSubject>();
  return (
    <StackScreenLayout title={t('run.title')} scrollable={false}>
      {entries.length === 0 ? (
        <EmptyState icon="scan-outline" title={t('run.empty')} message={t('run.earlier')} />
      ) : (
        <CardList
          data={[...entries].reverse()}
          keyExtractor={({ scan }) => scan.deliveryId}
          renderItem={({ item }) => (
            <RunEntryCard
              entry={item}
              onReportMistake={() =>
                setMistakeSubject({ visitId: item.scan.deliveryId, order: item.scan.order })
              }
            />
          )}
          ListFooterComponent={
            <Typography variant="footnote" color="secondary" align="center" style={styles.footer}>
              {t('run.earlier')}
            </Typography>
          }
        />
      )}
      <MistakeDialog subject={mistakeSubject} onClose={() => setMistakeSubject(undefined)} />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ footer: { padding: spacing.md } }));
