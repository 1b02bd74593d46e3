import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { SignInFirst } from '@/components/account/SignInFirst';
import { ClerkFrame } from '@/components/clerk/ClerkFrame';
import { BothLanguages, ClerkText } from '@/components/clerk/ClerkText';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { colors } from '@/constants/colors';
import { GUTTER, MAX_PAGE_WIDTH, spacing } from '@/constants/layout';
import { tabularDigits } from '@/constants/typography';
import { useMember } from '@/hooks/useAccount';
import { useIsMember } from '@/hooks/useSession';
import { useStampCard } from '@/hooks/useStamps';

/** Twelve digits fit the smallest QR code, 21 modules wide, and a scanner needs 4 clear modules around it. */
const QUIET_SHARE = 4 / 21;

function StampNews(): ReactElement {
  const { t } = useTranslation();
  const total = useStampCard({ atTill: true }).data?.total;
  const [atOpening, setAtOpening] = useState(total);
  if (atOpening === undefined && total !== undefined) setAtOpening(total);
  const count = (total ?? 0) - (atOpening ?? 0);
  return (
    <View role="status" aria-live="polite" style={styles.news}>
      {count > 0 && <Notice icon="checkmark-circle" text={t('stamps.added', { count, total })} />}
    </View>
  );
}

function Code({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(Math.min(width, MAX_PAGE_WIDTH) - 2 * GUTTER, height / 2));
  return (
    <View style={styles.code}>
      <BothLanguages variant="title" words={(t) => t('stamps.memberCode')} />
      <View accessible role="img" aria-label={t('stamps.qrCode')}>
        <QRCode
          value={id}
          size={size}
          quietZone={size * QUIET_SHARE}
          color={colors.black}
          backgroundColor={colors.background}
        />
      </View>
      <ClerkText variant="display" allowFontScaling={false} style={tabularDigits}>
        {id.replace(/\d{4}(?=\d)/g, '$& ')}
      </ClerkText>
      <ClerkText variant="small">{t('stamps.showAtTill')}</ClerkText>
      <StampNews />
    </View>
  );
}

export function MemberCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  if (!useIsMember()) return <SignInFirst title={t('stamps.memberCode')} />;
  return (
    <ClerkFrame testID="member-code">
      {member.data ? <Code id={member.data.id} /> : <Pending source={member} />}
    </ClerkFrame>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  // Its room is kept, so that the code does not move under a scanner.
  news: { alignSelf: 'stretch', minHeight: 64 },
});
