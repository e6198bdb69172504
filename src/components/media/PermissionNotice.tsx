import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CameraIcon } from '@/theme/icons';

/** Only phones show this: a browser's file input needs no permission. */
export function PermissionNotice(): ReactElement {
  return (
    <Banner
      icon={CameraIcon}
      message="Heartwood needs access to your camera to take a picture. You can allow it in Settings, or log this moment without one."
    >
      <Button variant="ghost" label="Open Settings" onPress={() => void Linking.openSettings()} />
    </Banner>
  );
}
