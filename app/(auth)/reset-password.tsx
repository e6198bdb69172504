export { ResetPasswordScreen as default } from '@/components/screens/ResetPasswordScreen';
