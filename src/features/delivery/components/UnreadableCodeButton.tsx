import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { StackScreenProps } from '../../../types/navigation';

/** There is no manual code entry: an unreadable code is an incident of its order. */
export function UnreadableCodeButton({ orderId }: { orderId?: string }): ReactElement {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation<StackScreenProps<'Scan'>['navigation']>();
  const [isAdviceVisible, setIsAdviceVisible] = useState(false);

  function reportUnreadableCode(): void {
    if (orderId === undefined) return setIsAdviceVisible(true);
    navigation.replace('Incident', { orderId, reason: 'other', note: t('scan.unreadableNote') });
  }

  return isAdviceVisible ? (
    <Notice
      tone="info"
      message={t('scan.unreadableAdvice')}
      action={{
        label: t('scan.findOrder'),
        onPress: () => navigation.popTo('CourierTabs', { screen: 'Orders' }),
      }}
    />
  ) : (
    <Button
      variant="text"
      label={t('scan.unreadable')}
      onPress={reportUnreadableCode}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -8 } });
