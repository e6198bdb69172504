export { SignInCallbackScreen as default } from '@/components/screens/SignInCallbackScreen';
