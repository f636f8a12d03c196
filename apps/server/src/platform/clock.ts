/** The only source of the current time. SQL receives it as a parameter and never calls now(). */
export class Clock {
  now(): Date {
    return new Date();
  }
}
