import type { Order } from '@constancia/domain';
import { getCoordinates, planVisitTransitions, validateStatusTransition } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useHasProofDraft } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';
import { displayToast } from '../../../store/toast';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const session = useUserSession();
  const { externalLinks } = usePlatform();
  const styles = useStyles();
  const { id: orderId, customer, status } = order;
  const hasDraft = useHasProofDraft(orderId);
  const point = getCoordinates(customer);
  const canVisit = planVisitTransitions(status, 'delivered') !== null;
  const routeStart = useMutation({
    mutationFn: () => session.commands.startRoute(orderId),
    onError: () => displayToast({ tone: 'danger', title: t('detail.startRouteFailed') }),
  });

  return (
    <>
      <View style={styles.row}>
        <Button
          label={t('detail.openInMaps')}
          icon="map-outline"
          variant="outlined"
          disabled={!point}
          onPress={() =>
            point &&
            externalLinks
              .openMaps(point, customer.address)
              .catch(() => displayToast({ tone: 'danger', title: t('detail.openInMapsFailed') }))
          }
          style={styles.action}
        />
        {canVisit && (
          <Button
            label={t('detail.incident')}
            icon="alert-circle-outline"
            variant="danger"
            onPress={() => navigation.navigate('Incident', { orderId })}
            style={styles.action}
          />
        )}
      </View>
      {canVisit && (
        <View style={styles.row}>
          {!hasDraft && validateStatusTransition(status, 'en_route', 'courier') && (
            <Button
              label={t('detail.startRoute')}
              icon="navigate-outline"
              variant="outlined"
              loading={routeStart.isPending}
              onPress={routeStart.mutate}
              style={styles.action}
            />
          )}
          <Button
            label={t(hasDraft ? 'detail.continueProof' : 'detail.deliver')}
            icon={hasDraft ? 'create-outline' : 'scan-outline'}
            onPress={() => navigation.navigate(hasDraft ? 'Proof' : 'Scan', { orderId })}
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
