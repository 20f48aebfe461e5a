import type { Schemas } from '../../api';

export type Catalogue = Schemas['IndicatorCatalogue'];
export type Indicator = Schemas['Indicator'];
export type Parameter = Schemas['IndicatorParameter'];

function listIndicators(catalogue: Catalogue): Indicator[] {
  return catalogue.categories.flatMap((category) => category.indicators);
}

export function findIndicator(catalogue: Catalogue, key: string | null | undefined): Indicator | undefined {
  return listIndicators(catalogue).find((indicator) => indicator.key === key);
}

/** Returns the matches, best first: an exact name, the start of a name, words of a name, then the description. */
export function searchIndicators(catalogue: Catalogue, searchText: string): Indicator[] {
  const terms = splitWords(searchText);
  const compactText = terms.join('');
  const listCompactNames = ({ short_name, name, key }: Indicator) =>
    [short_name, name, key].map((text) => splitWords(text).join(''));
  const hasEveryTerm = (text: string) => terms.every((term) => splitWords(text).some((word) => word.startsWith(term)));

  const predicates: ((indicator: Indicator) => boolean)[] = [
    (indicator) => listCompactNames(indicator).includes(compactText),
    (indicator) => listCompactNames(indicator).some((name) => name.startsWith(compactText)),
    ({ short_name, name }) => hasEveryTerm(`${short_name} ${name}`),
    ({ name, description }) => hasEveryTerm(`${name} ${description}`),
  ];
  return [...new Set(predicates.flatMap((predicate) => listIndicators(catalogue).filter(predicate)))];
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s\-_/(),.:;']+/g) ?? [];
}
