import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing, TOUCH_TARGET } from '@/constants/layout';
import { ClerkText } from './ClerkText';

interface Props {
  keys: string[];
  current: string;
  onSelect: (key: string) => void;
}

export function VisitPager({ keys, current, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('coupons.thisVisit')} style={styles.pager}>
      {keys.map((key, index) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === current}
          onPress={() => onSelect(key)}
          style={styles.target}
        >
          <View style={[styles.page, key === current && styles.current]}>
            <ClerkText variant="label" color={key === current ? 'inverse' : 'black'}>
              {t('coupons.page', { page: index + 1 })}
            </ClerkText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', gap: spacing.sm },
  target: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  page: { borderColor: colors.black, borderRadius: radius.pill, borderWidth: 1, paddingVertical: spacing.sm },
  current: { backgroundColor: colors.black },
});
