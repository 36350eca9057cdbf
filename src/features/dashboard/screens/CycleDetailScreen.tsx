import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../../types/navigation';
import { CycleResults } from '../components/CycleResults';
import { CycleScreenLayout } from '../components/CycleScreenLayout';

/** The results of a contractor, a zone or a courier in one cycle. */
export function CycleDetailScreen({ route }: StackScreenProps<'CycleDetail'>): ReactElement {
  return (
    <CycleScreenLayout {...route.params} scrollable>
      <CycleResults {...route.params} />
    </CycleScreenLayout>
  );
}
