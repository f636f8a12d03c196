import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A hold of `tendnest payments check`, which learns here that the server had its webhook. */
@Entity('webhook_probes')
export class WebhookProbe {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('boolean')
  heard!: boolean;
}
