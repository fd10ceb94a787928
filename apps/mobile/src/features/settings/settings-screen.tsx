import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { SkeletonList } from '../../ui/feedback/skeleton';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { SectionHeading } from '../../ui/layout/section-heading';
import { useOpenUrl } from '../../ui/use-open-url';
import { NotificationToggles } from '../notifications/notification-toggles';
import { ProfileCard } from '../profile/profile-card';
import { useOpenPrivacyPage } from '../profile/use-open-privacy-page';
import { ConnectionBanner } from '../session/connection-banner';
import { useApiQuery } from '../session/reads/use-api-query';
import { useProfile } from '../session/reads/use-profile';
import { useSignOut } from './use-sign-out';

export function SettingsScreen() {
  const profile = useProfile();
  const supportEmail = useApiQuery('getServiceInfo', {}).data?.supportEmail;
  const openUrl = useOpenUrl();
  const openPrivacyPage = useOpenPrivacyPage();
  const requestSignOut = useSignOut();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ConnectionBanner />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {profile ? <ProfileCard profile={profile} /> : <SkeletonList rowCount={1} />}
        <NotificationToggles />

        <SectionHeading title="Privacy and help" />
        <ListCard>
          <ListRow
            icon={Ban}
            title="Blocked people"
            hasChevron
            onPress={() => router.push('/settings/blocked')}
          />
          <ListRow icon={ShieldCheck} title="Privacy" hasChevron onPress={openPrivacyPage} />
          {supportEmail ? (
            <ListRow
              icon={Mail}
              title="Contact support"
              subtitle={supportEmail}
              hasChevron
              onPress={() => openUrl(`mailto:${supportEmail}`)}
            />
          ) : null}
        </ListCard>

        <SectionHeading title="Account" />
        <ListCard>
          <ListRow icon={LogOut} title="Sign out" onPress={() => requestSignOut('signOut')} />
          <ListRow
            icon={MonitorSmartphone}
            title="Sign out everywhere"
            onPress={() => requestSignOut('signOutEverywhere')}
          />
          <ListRow
            icon={Trash}
            title="Delete account"
            titleColor="danger"
            hasChevron
            onPress={() => router.push('/settings/delete-account')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
