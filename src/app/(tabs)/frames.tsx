export { FramesScreen as default } from '@/components/frame/frames-screen';
