import { Entity, PrimaryColumn } from 'typeorm';

@Entity('fixed_currency')
export class FixedCurrency {
  @PrimaryColumn('text') code!: string;
}
