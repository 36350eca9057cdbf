import { getCoordinates, type Order } from '@constancia/domain';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../store/PlatformContext';
import { displayToast } from '../store/toast';

/** Returns a function that hands a customer's position to the phone's maps app. */
export function useOpenInMaps(): (customer: Order['customer']) => void {
  const { t } = useTranslation('orders');
  const { externalLinks } = usePlatform();
  return (customer) => {
    const point = getCoordinates(customer);
    if (!point) return;
    externalLinks
      .openMaps(point, customer.address)
      .catch(() => displayToast({ tone: 'danger', title: t('detail.openInMapsFailed') }));
  };
}
