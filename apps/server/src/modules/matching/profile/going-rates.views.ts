import { Injectable } from '@nestjs/common';
import { CARE_TYPES, type Position, type searchRoutes } from '@tendnest/shared';
import { CaregiversService } from '#modules/caregivers';
import { DatabaseService, type Reply } from '#platform';
import { NearbyCaregiversService } from '../search/nearby-caregivers.service';

/** Fewer would be one neighbour's price, and no going rate. */
const FEWEST_NEIGHBOURS = 3;

@Injectable()
export class GoingRatesViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly caregivers: CaregiversService,
    private readonly nearby: NearbyCaregiversService
  ) {}

  async near(caregiverId: string, asked: Partial<Position>): Reply<typeof searchRoutes.goingRates> {
    const place =
      asked.lat === undefined ? await this.caregivers.find(this.database, caregiverId) : asked;
    const { lat = null, lng = null } = place ?? {};
    if (lat === null || lng === null) return { items: [] };
    const byType = await Promise.all(
      CARE_TYPES.map(async (careType) => {
        const care = { careType, position: { lat, lng } };
        const { caregivers, quartiles } = await this.nearby.rates(this.database, care, caregiverId);
        if (!quartiles || caregivers < FEWEST_NEIGHBOURS) return [];
        const [low, median, high] = quartiles;
        return { careType, low, median, high };
      })
    );
    return { items: byType.flat() };
  }
}
