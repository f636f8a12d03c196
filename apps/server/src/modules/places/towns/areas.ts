import { plainWords } from '../spelling';
import type { Town } from './gazetteer';

// Town names repeat across American states more than anywhere, and GeoNames gives only codes.
const STATE_NAMES = new Map(
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,
  DE Delaware,DC District of Columbia,FL Florida,GA Georgia,HI Hawaii,ID Idaho,IL Illinois,
  IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,
  MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,
  NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,ND North Dakota,
  OH Ohio,OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,
  SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,WA Washington,
  WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((entry) => [`US ${entry.slice(0, 2)}`, entry.slice(3)])
);
const OTHER_COUNTRY_NAMES = new Map([
  ['US', 'usa america'],
  ['GB', 'uk britain england scotland wales northern ireland'],
]);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

type Area = Pick<Town, 'region' | 'country'>;

/** "Maine, United States" or "Germany". */
export function areaName({ region, country }: Area): string {
  return [STATE_NAMES.get(`${country} ${region}`), countryNames.of(country)]
    .filter(Boolean)
    .join(', ');
}

/** What someone might type after a town's name. */
export function areaWords(area: Area): string[] {
  const { region, country } = area;
  return plainWords([areaName(area), region, country, OTHER_COUNTRY_NAMES.get(country)].join(' '));
}
