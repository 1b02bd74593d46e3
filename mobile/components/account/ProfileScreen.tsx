import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationToggle } from '@/components/more/NotificationToggle';
import { Icon } from '@/components/ui/Icon';
import { Pending } from '@/components/ui/Pending';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useLanguage';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useIsMember } from '@/hooks/useSession';
import { NicknameForm } from './NicknameForm';
import { SignInFirst } from './SignInFirst';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const source = useMember();
  const member = source.data;
  useRefreshOnFocus(source.refresh);
  if (!useIsMember()) return <SignInFirst title={t('account.profile')} />;
  return (
    <Screen title={t('account.profile')}>
      {member ? (
        <>
          <NicknameForm key={member.nickname} nickname={member.nickname} />
          <RowGroup>
            <Row icon="mail-outline" label={t('account.email')} detail={member.email} />
            <Row
              icon="gift-outline"
              label={t('account.birthday')}
              detail={format.date(member.birthday)}
              right={<Icon name="lock-closed-outline" color="textSecondary" />}
            />
          </RowGroup>
          <Text variant="small" color="textSecondary">
            {t('account.birthdayLocked')}
          </Text>
          <RowGroup>
            <NotificationToggle />
          </RowGroup>
        </>
      ) : (
        <Pending source={source} />
      )}
    </Screen>
  );
}
