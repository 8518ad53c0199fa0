export { AppLayout as default } from '@/features/app-shell/AppLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/features/app-shell/RenderErrorScreen';
