import { createDeferredScreen } from '@/components/shell/deferredLoading';

export default createDeferredScreen('ChatRedirect');
