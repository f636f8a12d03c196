import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('ads')
export class Ad {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') title!: string;
  @Column('text') link!: string;
  @Column('uuid') imageId!: string;
  @Column('boolean') running!: boolean;
  @Column('int', { default: 1 }) version!: number;
}
