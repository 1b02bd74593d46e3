export { EntryStack as default } from '@/components/account/EntryStack';
