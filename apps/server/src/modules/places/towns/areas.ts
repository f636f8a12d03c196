import { plainWords } from '../spelling';

/** Where an address names its region as a matter of course. */
const REGION_IS_WRITTEN = ['AU', 'CA', 'US'];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export interface Area {
  /** GeoNames' code. */
  region: string;
  country: string;
}

export interface AreaTable {
  /** Names and codes, the English name first, of a country ("CA") or a region ("CA.08"). */
  names: Record<string, string[]>;
  /** A country's other divisions. Which of them a town lies in is not known. */
  counties: Record<string, string[]>;
}

export type AreaLevel = 'region' | 'country' | 'county';

/** What may follow a town's name in an address. */
export class Areas {
  private readonly keys = new Map<string[], Set<string>>();
  private readonly countries = new Map<string, string>();

  constructor(private readonly table: AreaTable) {
    for (const [code, names] of Object.entries(table.names)) {
      // England and its neighbours end an address as a country does.
      if (code.includes('.') && !code.startsWith('GB')) continue;
      for (const key of this.keysOf(names)) this.countries.set(key, code.slice(0, 2));
    }
  }

  /** "Maine, United States" or "Germany". */
  label(area: Area, { withRegion = false } = {}): string {
    const showsRegion = withRegion || REGION_IS_WRITTEN.includes(area.country);
    return [showsRegion && this.names(area, 'region')?.[0], countryNames.of(area.country)]
      .filter(Boolean)
      .join(', ');
  }

  words(area: Area): string[] {
    return plainWords([this.names(area, 'region'), this.names(area, 'country')].join());
  }

  /** Plain names without their spaces, so that "U.S.A." and "USA" are one. */
  keysAt(area: Area, level: AreaLevel): Set<string> {
    const names = this.names(area, level);
    return names ? this.keysOf(names) : new Set();
  }

  /** By name. A code is more often a region's, or the start of a town. */
  countryNamed(key: string): string | undefined {
    return /^(usa|uk|.{4,})$/.test(key) ? this.countries.get(key) : undefined;
  }

  private names({ region, country }: Area, level: AreaLevel): string[] | undefined {
    if (level === 'county') return this.table.counties[country];
    return this.table.names[level === 'region' ? `${country}.${region}` : country];
  }

  private keysOf(names: string[]): Set<string> {
    const keys = this.keys.get(names) ?? new Set(names.map((name) => plainWords(name).join('')));
    this.keys.set(names, keys);
    return keys;
  }
}
