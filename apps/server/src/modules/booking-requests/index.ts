export { BookingRequestsModule } from './booking-requests.module';
export { RegularViews } from './regular.views';
export { RequestViews } from './request.views';
