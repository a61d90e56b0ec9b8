export { ProfilePage as default } from '@/components/account/ProfilePage';
