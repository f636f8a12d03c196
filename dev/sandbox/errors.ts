const ERRORS = {
  wrongKey: [401, 'IR_01', 'API key not provided or invalid API key used'],
  missingField: [400, 'IR_04', 'Missing required param'],
  invalidBody: [400, 'IR_06', 'The request body is not valid'],
  noEmail: [400, 'IR_04', 'Missing required param: email'],
  captureTooLarge: [422, 'IR_06', 'amount_to_capture is greater than amount'],
  customerErased: [400, 'IR_11', 'Customer has already been redacted'],
  customerExists: [400, 'IR_12', 'Customer with the given customer_id already exists'],
  refundTooLarge: [400, 'IR_13', 'The refund amount exceeds the amount captured'],
  unexpectedState: [400, 'IR_14', 'The payment is not in a state that allows this'],
  notCancellable: [400, 'IR_16', 'The payment cannot be cancelled in its state'],
  precondition: [400, 'IR_16', 'A precondition failed'],
  notSupported: [400, 'IR_19', 'Payment method type not supported'],
  deprecated: [
    403,
    'IR_22',
    'Access forbidden. Not authorized to access this resource Deprecated route',
  ],
  locked: [422, 'HE_00', 'Resource is busy. Please try again later'],
  duplicate: [400, 'HE_01', 'That id already exists in our records'],
  unknown: [404, 'HE_02', 'That id does not exist in our records'],
  blocked: [200, 'HE_03', 'This payment method is blocked'],
} as const;

export class ProtocolError extends Error {
  readonly status: number;
  readonly body: object;

  constructor(kind: keyof typeof ERRORS, detail?: string) {
    const [status, code, message] = ERRORS[kind];
    super(detail ?? message);
    this.status = status;
    this.body = { error: { type: 'invalid_request', code, message: this.message } };
  }
}

export function known<Thing>(thing: Thing | undefined): Thing {
  if (thing === undefined) throw new ProtocolError('unknown');
  return thing;
}
