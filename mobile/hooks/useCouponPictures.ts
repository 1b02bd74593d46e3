import { useEffect } from 'react';
import { keepPictures } from '@/services/pictureCache';
import { pictureUrl } from '@/utils/pictureUrl';
import { useAfterFrame } from './useAfterFrame';
import { useCoupons } from './useCatalog';

/** About a megabyte of thumbnails. */
const MOST_PICTURES = 60;

/** Stores the thumbnails of coupons not yet scrolled to, so that the list has its pictures offline. */
export function useCouponPicturesAhead(): void {
  const { data: coupons, failed, fetching } = useCoupons();
  const online = useAfterFrame(coupons !== undefined && !failed && !fetching);
  useEffect(() => {
    if (!online || !coupons) return;
    keepPictures(
      coupons
        .slice(0, MOST_PICTURES)
        .flatMap(({ thumbnailUrl }) => thumbnailUrl ?? [])
        .map(pictureUrl),
    );
  }, [coupons, online]);
}
