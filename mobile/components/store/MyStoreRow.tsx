import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { setMyStore, useMyStore } from '@/hooks/useMyStore';

export function MyStoreRow({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const mine = useMyStore()?.id === store.id;
  return (
    <Row
      icon={mine ? 'home' : 'home-outline'}
      label={t(mine ? 'stores.isMyStore' : 'stores.setMyStore')}
      detail={t(mine ? 'stores.tapToUnset' : 'coupons.chooseMyStoreHint')}
      right={
        <Icon
          name={mine ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={mine ? 'primary' : 'inputBorder'}
        />
      }
      onPress={() => setMyStore(mine ? null : store)}
    />
  );
}
