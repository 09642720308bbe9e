export { AcceptInvitationScreen as default } from '@/features/session/code-screens';
