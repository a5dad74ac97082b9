export { OfflineDownloadScreen as default } from '@/components/offline/offline-download-screen';
