import type { MediaKind, MediaVariant } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Purpose } from './uploads/purposes.rules';

@Entity('uploads')
export class Upload {
  /** Wholly random, since whoever has the address of a public file can fetch it. */
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') ownerId!: string;
  @Column('text') purpose!: Purpose;
  @Column('text') kind!: MediaKind;
  @Column('text') state!: 'loose' | 'attached' | 'released';

  /** Each of these is zero or empty where the kind has none. */
  @Column('int') width!: number;
  @Column('int') height!: number;
  @Column('text') placeholder!: string;
  @Column('real') durationSeconds!: number;

  /** The bytes in each stored variant. */
  @Column('jsonb') sizes!: Partial<Record<MediaVariant, number>>;
  /** Members who may see a private file besides its owner. */
  @Column('uuid', { array: true }) viewerIds!: string[];
  /** Open reports that need the file, even if its owner has removed it. */
  @Column('uuid', { array: true }) heldFor!: string[];

  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) discardAt!: Date | null;
  @Column('timestamptz', { nullable: true }) convertAt!: Date | null;
}
