export { BookingRequestsModule } from './booking-requests.module';
