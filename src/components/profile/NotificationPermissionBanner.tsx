import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { requestNotificationPermission } from '@/lib/device/notifications';
import { useAction } from '@/lib/hooks/useAction';
import { registerForPush } from '@/lib/session/pushRegistration';
import { useReminderStore } from '@/lib/stores/reminderStore';
import { BellIcon } from '@/theme/icons';
import type { NotificationPermissionBannerComponent } from './NotificationPermissionBanner.types';

async function enableNotifications(): Promise<boolean> {
  const hasPermission = await requestNotificationPermission();
  useReminderStore.setState({ hasPermission });
  if (hasPermission) void registerForPush();
  return hasPermission;
}

export const NotificationPermissionBanner: NotificationPermissionBannerComponent = () => {
  const hasPermission = useReminderStore((state) => state.hasPermission);
  const request = useAction(enableNotifications, { worksOffline: true });
  if (hasPermission) return null;

  const wasDenied = request.result === false;
  return (
    <Banner icon={BellIcon} color="orange" message="Notifications are off on this device.">
      {wasDenied ? (
        <Button variant="ghost" label="Open Settings" onPress={() => void Linking.openSettings()} />
      ) : (
        <Button variant="ghost" label="Allow notifications" onPress={request.run} />
      )}
    </Banner>
  );
};
