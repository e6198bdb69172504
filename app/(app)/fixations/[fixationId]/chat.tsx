export { ChatRedirect as default } from '@/components/screens/ChatRedirect';
