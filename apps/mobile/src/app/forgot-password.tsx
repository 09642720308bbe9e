export { ForgotPasswordScreen as default } from '@/features/session/forgot-password-screen';
