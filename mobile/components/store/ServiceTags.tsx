import { KNOWN_SERVICES, type Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { FEATURE_ICONS, featuresOf } from './featureIcons';

export function ServiceTags({ store }: { store: Store }): ReactElement | null {
  const { t } = useTranslation();
  const tags = new Map<string, IconName>(
    featuresOf(store).map((feature) => [t(`stores.${feature}`), FEATURE_ICONS[feature]]),
  );
  for (const service of store.services) {
    if (!KNOWN_SERVICES.some((known) => known === service)) tags.set(service, 'checkmark');
  }
  if (tags.size === 0) return null;
  return (
    <Section title={t('stores.services')}>
      <View style={styles.tags}>
        {Array.from(tags, ([label, icon]) => (
          <View key={label} style={styles.tag}>
            <Icon name={icon} color="primary" />
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
