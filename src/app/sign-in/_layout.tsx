export { SignInNavigator as default } from '@/components/account/sign-in-navigator';
