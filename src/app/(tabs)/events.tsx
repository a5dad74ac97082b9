export { EventsScreen as default } from '@/components/event/events-screen';
