// Everything that sign-in and the cached Home can do without: Firestore, zod, Reanimated and the
// screens that use them. It is one module because Metro moves whatever two lazy chunks share into
// a file that loads at start.
export { TemplateSheet } from '@/components/fixations/TemplateSheet';
export { HomeBanners } from '@/components/home/HomeBanners';
export { OnThisDayCard } from '@/components/home/OnThisDayCard';
export { CalendarScreen } from '@/components/screens/CalendarScreen';
export { ChatRedirect } from '@/components/screens/ChatRedirect';
export { CompleteSignUpScreen } from '@/components/screens/CompleteSignUpScreen';
export { DeleteAccountScreen } from '@/components/screens/DeleteAccountScreen';
export { DesignerScreen } from '@/components/screens/DesignerScreen';
export { DraftScreen } from '@/components/screens/DraftScreen';
export { EditMomentScreen } from '@/components/screens/EditMomentScreen';
export { ExportScreen } from '@/components/screens/ExportScreen';
export { FixationScreen } from '@/components/screens/FixationScreen';
export { FixationSettingsScreen } from '@/components/screens/FixationSettingsScreen';
export { HighlightScreen } from '@/components/screens/HighlightScreen';
export { HighlightsScreen } from '@/components/screens/HighlightsScreen';
export { InviteLandingScreen } from '@/components/screens/InviteLandingScreen';
export { InvitesScreen } from '@/components/screens/InvitesScreen';
export { LogScreen } from '@/components/screens/LogScreen';
export { MembersScreen } from '@/components/screens/MembersScreen';
export { MomentScreen } from '@/components/screens/MomentScreen';
export { NewFixationScreen } from '@/components/screens/NewFixationScreen';
export { OutboxScreen } from '@/components/screens/OutboxScreen';
export { PlansScreen } from '@/components/screens/PlansScreen';
export { ProfileScreen } from '@/components/screens/ProfileScreen';
export { ReviewScreen } from '@/components/screens/ReviewScreen';
export { SearchScreen } from '@/components/screens/SearchScreen';
export { SignUpScreen } from '@/components/screens/SignUpScreen';
export { AccountServices } from '@/components/shell/AccountServices';
export { AnimatedTree } from '@/components/tree/AnimatedTree';
