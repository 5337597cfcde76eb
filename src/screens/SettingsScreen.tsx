import { ExpiredSessionNotice } from '@/components/auth/ExpiredSessionNotice';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { AppVersion } from '@/components/settings/AppVersion';
import { MeasurementSettings } from '@/components/settings/MeasurementSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SubscriptionSettings } from '@/components/settings/SubscriptionSettings';
import { Screen, ScreenHeader, ScrollContent, SectionHeader } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const isExpired = useSession((session) => session.isExpired);
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScrollContent>
        {isExpired && <ExpiredSessionNotice />}
        <ProfileCard />
        <SectionHeader title="Subscription" />
        <SubscriptionSettings />
        <SectionHeader title="Measurements" />
        <MeasurementSettings />
        <SectionHeader title="Account" />
        <AccountSettings />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
