import { appendToGroup } from '../append-to-group';
import { listCoveredNumbers, splitAddress } from './house-numbers';
import type { MatchList } from './match-list';
import { createNameIndex, type NameEntry } from './name-index';
import type { Place } from './place';
import type { SearchQuery } from './search-query';
import { splitIntoKeyTerms, splitIntoTerms } from './search-terms';

interface Street {
  /** Empty when the street is known only from addresses. Separate streets can share a name. */
  places: Place[];
  addressesByNumber: Map<number, Place[]>;
}

export interface AddressIndex {
  /** Returns false when the place's name has no house number. */
  addAddress(place: Place): boolean;
  addStreet(place: Place, otherNames: readonly string[]): void;
  /** Adds the addresses that match, and the street itself where it has none with that number. */
  search(query: SearchQuery, matches: MatchList): void;
}

const NUMBER_COSTS = { exact: 0, covered: 1, unmapped: 3 };

function getNumberCost(address: Place, typedNumber: string): number {
  const houseNumber = splitAddress(address.name)?.houseNumber ?? '';
  const isExact = splitIntoTerms(houseNumber).join('') === typedNumber;
  return isExact ? NUMBER_COSTS.exact : NUMBER_COSTS.covered;
}

/** Indexes each street's name once, because addresses are most of a town's places. */
export function createAddressIndex(): AddressIndex {
  const streetsByName = new Map<string, Street>();
  const nameIndex = createNameIndex<NameEntry & { street: Street }>();

  function addName(name: string, street: Street) {
    nameIndex.add({ nameTerms: splitIntoKeyTerms(name), contextTerms: [], street });
  }

  function getStreet(name: string): Street {
    let street = streetsByName.get(name);
    if (!street) {
      street = { places: [], addressesByNumber: new Map() };
      streetsByName.set(name, street);
      addName(name, street);
    }
    return street;
  }

  return {
    addAddress(place) {
      const parts = splitAddress(place.name);
      if (!parts) return false;
      const { addressesByNumber } = getStreet(parts.street);
      listCoveredNumbers(parts.houseNumber).forEach((number) =>
        appendToGroup(addressesByNumber, number, place),
      );
      return true;
    },
    addStreet(place, otherNames) {
      const street = getStreet(place.name);
      street.places.push(place);
      otherNames.forEach((name) => addName(name, street));
    },
    search({ address, postcode, cost: queryCost }, matches) {
      if (!address) return;
      const { number, numberText, streetTerms } = address;
      if (streetTerms.length === 0 && postcode) {
        streetsByName.forEach(({ addressesByNumber }) =>
          addressesByNumber.get(number)?.forEach((place) => {
            if (matches.hasTypedPostcode(place))
              matches.add(place, queryCost + getNumberCost(place, numberText));
          }),
        );
      }
      const getMaxCost = () => matches.getMaxCost() - queryCost;
      nameIndex.search(streetTerms, getMaxCost, ({ street }, streetCost) => {
        const cost = queryCost + streetCost;
        const addresses = street.addressesByNumber.get(number);
        addresses?.forEach((place) => matches.add(place, cost + getNumberCost(place, numberText)));
        if (!addresses)
          street.places.forEach((place) => matches.add(place, cost + NUMBER_COSTS.unmapped));
      });
    },
  };
}
