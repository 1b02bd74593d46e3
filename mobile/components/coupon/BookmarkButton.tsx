import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useBookmark } from '@/hooks/useBookmarks';

export function BookmarkButton({ coupon, style }: { coupon: Coupon; style?: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const { bookmarked, toggle } = useBookmark(coupon);
  return (
    <IconButton
      raised
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      color={bookmarked ? 'primary' : 'text'}
      label={t(bookmarked ? 'coupons.removeBookmark' : 'coupons.addBookmark', { title: coupon.title })}
      onPress={toggle}
      style={style}
    />
  );
}
