import { Controller } from '@nestjs/common';
import { placeRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { PlacesService } from './places.service';
import { timeZoneAt } from './time-zone';

const { search, locate } = placeRoutes;

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Handles(search)
  async search(@Input() { query: { q, lat, lng } }: Call<typeof search>): Reply<typeof search> {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return { items: await this.places.search(q, near), nextCursor: null };
  }

  @Handles(locate)
  async locate(@Input() { body }: Call<typeof locate>): Reply<typeof locate> {
    return { town: await this.places.townAt(body), timeZone: timeZoneAt(body) };
  }
}
