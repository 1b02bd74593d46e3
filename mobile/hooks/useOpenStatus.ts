import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { openStatus } from '@restaurant-coupon/core/stores/hours';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useTranslation } from 'react-i18next';
import { type StatusWording, statusWording } from '@/utils/storeWording';
import { useFormats } from './useLanguage';

export function useOpenStatus({ hours }: Store, now: Instant): StatusWording {
  const { t } = useTranslation();
  return statusWording(openStatus(hours, now), now, t, useFormats());
}
