import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EVIDENCE_PURPOSES, type ClaimEntry, type UploadPurpose } from '@tendnest/shared';
import { MediaService } from '#modules/media';
import { DeadlinesService, type Tx } from '#platform';
import { CaregiversService } from '../caregivers.service';
import { Claim } from './claim.entity';
import { isConfidential } from './claim.rules';

/** Keeps and lets go of the files that back a claim. */
@Injectable()
export class ClaimFilesService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly caregivers: CaregiversService,
    private readonly media: MediaService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'erase confidential files',
      entity: Claim,
      column: 'eraseFilesAt',
      lockFirst: (tx, { caregiverId }) => this.caregivers.lock(tx, caregiverId),
      handle: (tx, claim) => this.eraseIfConfidential(tx, claim),
    });
  }

  async replace(tx: Tx, ownerId: string, entry: ClaimEntry, earlier?: Claim): Promise<void> {
    const swap = async (
      purpose: UploadPurpose,
      id: string | null,
      earlierId?: string | null
    ): Promise<void> => {
      if (id === earlierId) return;
      if (earlierId) await this.media.release(tx, [earlierId]);
      if (id) await this.media.attach(tx, { id, ownerId, purpose });
    };
    await swap(EVIDENCE_PURPOSES[entry.kind], entry.evidenceId, earlier?.evidenceId);
    if (entry.kind === 'identity') await swap('selfie', entry.selfieId, earlier?.selfieId);
  }

  release(tx: Tx, { evidenceId, selfieId }: Claim): Promise<void> {
    const ids = [evidenceId, selfieId].filter((id) => id !== null);
    return this.media.release(tx, ids);
  }

  async eraseIfConfidential(tx: Tx, claim: Claim): Promise<void> {
    if (!isConfidential(claim)) return;
    await this.release(tx, claim);
    await tx.manager.update(Claim, claim.id, {
      evidenceId: null,
      selfieId: null,
      eraseFilesAt: null,
    });
  }
}
