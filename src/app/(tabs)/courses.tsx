export { CoursesScreen as default } from '@/components/course/courses-screen';
