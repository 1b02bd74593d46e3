import { useBenefitDelivery } from '@/hooks/useBenefits';
import { useBookmarkPruning } from '@/hooks/useBookmarks';
import { useCouponPicturesAhead } from '@/hooks/useCouponPictures';
import { useNotifications } from '@/hooks/useNotifications';
import { usePage } from '@/hooks/usePage';
import { useSessionFollowUp, useSignInWhenRefused } from '@/hooks/useSession';
import { useSync } from '@/hooks/useSync';
import { useHeavyScreensAhead } from './heavyScreen';

/** What runs whichever screen is open. It draws nothing, so its updates redraw no screen. */
export function BackgroundWork(): null {
  useSync();
  useCouponPicturesAhead();
  useBookmarkPruning();
  useBenefitDelivery();
  useSignInWhenRefused();
  useSessionFollowUp();
  useNotifications();
  usePage();
  useHeavyScreensAhead();
  return null;
}
