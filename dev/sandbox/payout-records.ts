export interface Bank {
  closed: boolean;
}

export interface BankTransfer {
  id: string;
  customerId: string;
  amount: number;
  currency: string;
  status: string;
  failure?: { code: string; message: string };
}
