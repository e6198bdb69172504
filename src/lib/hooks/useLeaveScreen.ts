import { router, useNavigation } from 'expo-router';
import { navigateBack } from '@/lib/device/navigation';

interface LeaveScreen {
  goBack(parentPath: string): void;
  goHome(): void;
  replaceWith(path: string): void;
}

/** Navigation at the end of a slow action. It does nothing once the user has moved elsewhere. */
export function useLeaveScreen(): LeaveScreen {
  const navigation = useNavigation();
  function runIfFocused(navigate: () => void): void {
    if (navigation.isFocused()) navigate();
  }
  return {
    goBack: (parentPath) => runIfFocused(() => navigateBack(parentPath)),
    goHome: () => runIfFocused(() => router.dismissTo('/')),
    replaceWith: (path) => runIfFocused(() => router.replace(path)),
  };
}
