import { Injectable } from '@nestjs/common';
import { centsToDecimal, moneyText } from '@tendnest/shared';
import { Settings } from './settings';

@Injectable()
export class CurrencyService {
  constructor(private readonly settings: Settings) {}

  /** "$1,250.50", in this deployment's currency. */
  text(cents: number): string {
    return moneyText(centsToDecimal(cents), this.settings.values.CURRENCY);
  }
}
