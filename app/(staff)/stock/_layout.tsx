export { PlainStack as default } from '@/components/layout/PlainStack';

export const unstable_settings = { anchor: 'index' };
