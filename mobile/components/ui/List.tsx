import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useAfterFrame } from '@/hooks/useAfterFrame';

/** Points of rows kept ready beyond the screen. */
const DRAW_AHEAD = 250;
/** A row that arrives at the head of a list, such as a prize, should come into view. */
const NEVER_ANCHOR = { disabled: true };

/** A long list. Its first frame holds only the rows in view. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  const drawn = useAfterFrame(Boolean(props.data?.length));
  return (
    <FlashList
      drawDistance={drawn ? DRAW_AHEAD : 0}
      maintainVisibleContentPosition={NEVER_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
