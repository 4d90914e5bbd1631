export { DeviceCalendarsScreen as default } from '@/screens/DeviceCalendarsScreen';
