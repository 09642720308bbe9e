export { ResetPasswordScreen as default } from '@/features/session/code-screens';
