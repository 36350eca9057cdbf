import type { Order } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { useCapture } from '../../../store/captureHooks';
import type { StackScreenProps } from '../../../types/navigation';

/** There is no manual code entry: the alternatives are a photo for Review, and an incident. */
export function UnreadableCodeButton({ order }: { order?: Order }): ReactElement {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation<StackScreenProps<'Scan'>['navigation']>();
  const capture = useCapture();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t('scan.unreadable')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('scan.unreadable')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Typography variant="small" color="secondary">
          {t(order ? 'scan.unreadableChoice' : 'scan.unreadableAdvice')}
        </Typography>
        {order ? (
          <>
            <Button
              icon="camera-outline"
              label={t('scan.deliverWithPhoto')}
              consumesDoubleTap
              onPress={() => navigation.popTo('Proof', capture.startUnscannedProof(order))}
            />
            <Button
              variant="danger"
              icon="alert-circle-outline"
              label={t('scan.reportIncident')}
              consumesDoubleTap
              onPress={() =>
                navigation.popTo('Incident', {
                  orderId: order.id,
                  reason: 'other',
                  note: t('scan.unreadableNote'),
                })
              }
            />
          </>
        ) : (
          <Button
            icon="search-outline"
            label={t('scan.findOrder')}
            consumesDoubleTap
            onPress={() => navigation.popTo('CourierTabs', { screen: 'Orders' })}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -8 } });
