import { Injectable } from '@nestjs/common';
import { distanceInMetres, type Address, type Place, type Position } from '@tendnest/shared';
import { DatabaseService, Refusal } from '#platform';
import { locate, type Located } from './located.entity';
import { plainWords } from './spelling';
import { searchStreets } from './street-search';
import { Gazetteer } from './towns/gazetteer';
import { searchTowns } from './towns/town-search';

const RESULTS = 8;
const TOWNS_AHEAD_OF_STREETS = 4;
const SAME_SPOT_M = 1;

@Injectable()
export class PlacesService {
  constructor(private readonly database: DatabaseService) {}

  async search(text: string, near: Position | undefined): Promise<Place[]> {
    const [gazetteer, streets] = await Promise.all([
      Gazetteer.load(),
      searchStreets(this.database, text, near, RESULTS),
    ]);
    const towns = searchTowns(gazetteer, text, near, 3 * RESULTS).filter(
      ({ street }) => street === '' || streets.length === 0
    );
    const typed = plainWords(text).join();
    const namedInFull = towns
      .filter(({ town }) => streets.length > 0 && plainWords(town).join() === typed)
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
