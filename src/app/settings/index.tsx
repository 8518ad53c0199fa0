export { SettingsMenuScreen as default } from '@/features/settings/SettingsMenuScreen';
