import { Injectable } from '@nestjs/common';
import {
  type CaregiverProfile,
  type CaregiverSummary,
  type OwnCaregiverProfile,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { notBlocked } from '#modules/accounts';
import { photoOf, videoOf, type PhotoFacts, type VideoFacts } from '#modules/media';
import { DatabaseService, Refusal, type Caller } from '#platform';
import type { Caregiver } from './caregiver.entity';
import {
  fullClaimJson,
  fullClaimOf,
  personalCheckColumns,
  shownClaimJson,
  type ClaimJson,
} from './claims/claim.sql';
import { missingSteps } from './profile.rules';
import { summaryJson } from './summary.sql';

type Profile<Claim> = Omit<CaregiverProfile, 'claims'> &
  Pick<Caregiver, 'complete' | 'photoIds' | 'videoId'> & { claims: Claim[] };
type ProfileRow<Claim> = Omit<Profile<Claim>, keyof CaregiverSummary | 'photos' | 'video'> & {
  summary: CaregiverSummary;
  photos: PhotoFacts[];
  video: VideoFacts | null;
};

/** A SQL condition on `caregivers c JOIN users u`. A caregiver opens only their own profile. */
export function profileIsOpenTo(viewer: Caller): Sql {
  return viewer.role === 'client'
    ? sql`c.complete AND u.active AND ${notBlocked(sql`c.id`, viewer.id)}`
    : sql`c.id = ${viewer.id}`;
}

/** Reads a whole profile in one query. */
@Injectable()
export class ProfileViews {
  constructor(private readonly database: DatabaseService) {}

  asFamiliesSeeIt(id: string, viewer: Caller): Promise<CaregiverProfile> {
    return this.read<CaregiverProfile['claims'][number]>(
      sql`c.id = ${id} AND ${profileIsOpenTo(viewer)}`,
      {
        shape: shownClaimJson,
        chosen: sql`k.status IN ('submitted', 'verified')
        AND k.kind IN ('experience', 'certification')`,
      }
    );
  }

  async own(id: string): Promise<OwnCaregiverProfile> {
    const profile = await this.read<ClaimJson>(sql`c.id = ${id}`, {
      shape: fullClaimJson,
      chosen: sql`true`,
    });
    return {
      ...profile,
      claims: profile.claims.map(fullClaimOf),
      missingSteps: missingSteps(profile, profile.claims),
    };
  }

  private async read<Claim>(
    wanted: Sql,
    claims: { shape: Sql; chosen: Sql }
  ): Promise<Profile<Claim>> {
    const row = await this.database.row<ProfileRow<Claim>>(
      sql`
      SELECT ${summaryJson} AS summary, c.bio, c.personality, c.languages, c.non_smoker, c.has_car,
        c.radius_km, c.paused, c.listed, c.complete, c.photo_ids, c.video_id,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', p.id, 'placeholder', p.placeholder, 'width', p.width, 'height', p.height)
          FROM uploads p WHERE p.id = ANY(c.photo_ids) ORDER BY array_position(c.photo_ids, p.id)
        )) AS photos,
        (
          SELECT json_build_object('id', v.id, 'sizes', v.sizes,
            'durationSeconds', v.duration_seconds, 'width', v.width, 'height', v.height)
          FROM uploads v WHERE v.id = c.video_id
        ) AS video,
        to_json(ARRAY(
          SELECT ${claims.shape} FROM caregiver_claims k
          WHERE k.caregiver_id = c.id AND ${claims.chosen}
          ORDER BY k.end_month DESC NULLS FIRST, k.start_month DESC, k.id
        )) AS claims,
        ${personalCheckColumns}
      FROM caregivers c JOIN users u ON u.id = c.id
      WHERE ${wanted}`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('profile');
    return {
      ...row,
      ...row.summary,
      photos: row.photos.map(photoOf),
      video: row.video && videoOf(row.video),
    };
  }
}
