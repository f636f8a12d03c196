import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Where the receipt goes for a charge that was still to be taken when its payer left. */
@Entity('parting_receipts')
export class PartingReceipt {
  @PrimaryColumn('uuid') chargeId!: string;
  @Column('text') email!: string;
}
