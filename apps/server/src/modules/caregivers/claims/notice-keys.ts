/** Of an operator's request to mend a claim. */
export const decisionKey = (claimId: string): string => `decision:${claimId}`;

/** Of a request to renew it. */
export const expiryKey = (claimId: string): string => `expiry:${claimId}`;
