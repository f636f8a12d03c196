import { Injectable } from '@nestjs/common';
import { distanceInMetres, type Address, type Place, type Position } from '@tendnest/shared';
import { DatabaseService, Refusal, Settings } from '#platform';
import { locate, type Located } from './located.entity';
import { searchPostcodes } from './postcode-search';
import { plainName } from './spelling';
import { searchStreets } from './street-search';
import { Gazetteer } from './towns/gazetteer';
import { searchTowns } from './towns/town-search';

const RESULTS = 8;
const TOWNS_AHEAD_OF_STREETS = 4;
const SAME_SPOT_M = 1;
const WIDEST_TOWN_M = 50_000;

@Injectable()
export class PlacesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings
  ) {}

  async search(text: string, near: Position | undefined): Promise<Place[]> {
    const { database } = this;
    const home = this.settings.values.PHONE_COUNTRY;
    const gazetteer = await Gazetteer.load();
    const { places, best, isSure } = searchTowns(gazetteer, text, { home, near }, 3 * RESULTS);
    const [asTyped, byPostcode] = await Promise.all([
      searchStreets(database, gazetteer, text, near, RESULTS),
      isSure ? [] : searchPostcodes(database, gazetteer, text, home),
    ]);
    let streets = asTyped;
    if (streets.length === 0 && isSure && best?.street) {
      // The file may lack the region or postcode, or write them in another way.
      const { street, typedName, town } = best;
      const found = await searchStreets(
        database,
        gazetteer,
        `${street} ${typedName}`,
        town,
        RESULTS
      );
      streets = found.filter((place) => distanceInMetres(place, town) < WIDEST_TOWN_M);
    }
    const towns = [...byPostcode, ...places].filter(
      ({ street }) => street === '' || streets.length === 0
    );
    const namedInFull = towns
      .filter(({ town }) => streets.length > 0 && plainName(town) === plainName(text))
      .slice(0, TOWNS_AHEAD_OF_STREETS);
    return [...namedInFull, ...streets, ...towns]
      .filter(({ label }, at, all) => all.findIndex((other) => other.label === label) === at)
      .slice(0, RESULTS);
  }

  async townAt(position: Position): Promise<string> {
    return (await Gazetteer.load()).around(position).name;
  }

  /** For where care happens: check-in is measured from it, so a town's centre will not do. */
  async locateDoor(address: Address): Promise<Located> {
    const town = (await Gazetteer.load()).nearestCentre(address);
    if (distanceInMetres(town, address) < SAME_SPOT_M) {
      throw Refusal.invalid({
        address: `The pin is on the centre of ${town.name}. Move it to the door, so that the caregiver can check in.`,
      });
    }
    return locate(address);
  }
}
