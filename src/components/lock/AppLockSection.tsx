import { Platform } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { RowGroup, ToggleRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { authenticateOwner, type AuthenticationOutcome } from '@/lib/device/deviceAuthentication';
import { useAction } from '@/lib/hooks/useAction';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { LockIcon } from '@/theme/icons';
import type { AppLockSectionComponent } from './AppLockSection.types';

const DESCRIPTION = Platform.select({
  ios: 'Face ID, Touch ID or your passcode, after a minute away',
  default: 'Your fingerprint, face or PIN, after a minute away. Also blocks screenshots.',
});

const REFUSAL_MESSAGES: Partial<Record<AuthenticationOutcome, string>> = {
  'no-passcode': "App lock uses this phone's passcode. Set one in the phone's settings first.",
  failed: "This phone couldn't confirm that it is you, so nothing changed.",
};

export const AppLockSection: AppLockSectionComponent = () => {
  const isOn = useAppLockStore((state) => state.isEnabled);
  const change = useAction(
    async (isEnabled: boolean) => {
      const outcome = await authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      if (outcome === 'authenticated')
        useAppLockStore.setState({ isEnabled, isAuthenticated: true });
      if (outcome === 'no-passcode') useAppLockStore.setState({ isEnabled: false });
      return outcome;
    },
    { worksOffline: true },
  );
  const refusalMessage = change.result && REFUSAL_MESSAGES[change.result];

  return (
    <Section title="Privacy">
      <RowGroup>
        <ToggleRow
          icon={LockIcon}
          label="App lock"
          description={DESCRIPTION}
          isOn={isOn}
          onChange={change.run}
        />
      </RowGroup>
      {refusalMessage !== undefined && <Banner color="orange" message={refusalMessage} />}
    </Section>
  );
};
