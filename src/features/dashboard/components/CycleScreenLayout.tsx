import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { Typography } from '../../../components/Typography';
import { createThemedStyles } from '../../../theme/theme';
import type { CycleSelection } from '../../../types/supervisorRoutes';
import { CycleExportButton } from './CycleExportButton';

interface CycleScreenLayoutProps extends CycleSelection {
  scrollable: boolean;
  children: ReactNode;
}

/** Titles a part of a cycle by its last filter, names the others, and offers its export. */
export function CycleScreenLayout({
  scope,
  filterNames,
  scrollable,
  children,
}: CycleScreenLayoutProps): ReactElement {
  const { t } = useTranslation('cycles');
  const styles = useStyles();
  return (
    <StackScreenLayout
      title={filterNames.at(-1) ?? scope.cycle}
      scrollable={scrollable}
      footer={<CycleExportButton variant="primary" scope={scope} />}
    >
      <Typography
        variant="small"
        weight="medium"
        color="secondary"
        style={!scrollable && styles.padded}
      >
        {[t('name', { cycle: scope.cycle }), ...filterNames.slice(0, -1)].join(' · ')}
      </Typography>
      {children}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  padded: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
