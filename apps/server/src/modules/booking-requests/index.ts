export { BookingRequestsModule } from './booking-requests.module';
export { RequestViews } from './request.views';
