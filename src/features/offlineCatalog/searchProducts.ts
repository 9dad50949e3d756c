import type {Category, Product} from '@/services/generatedApi';

const ACCENTS_AND_APOSTROPHES_PATTERN = /[\u0300-\u036f'’]/g;

// These letters of Twi, Ga, Ewe and Dagbani have no decomposition, and most keyboards lack them.
const ASCII_BY_LETTER: Record<string, string> = {
  ɖ: 'd',
  ɛ: 'e',
  ƒ: 'f',
  ɣ: 'g',
  ŋ: 'n',
  ɔ: 'o',
  ʋ: 'v',
  ʒ: 'z',
};

/** Returns lower-case words without accents or punctuation: `Bouclé-Chair` is boucle, chair. */
function tokenizeText(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES_PATTERN, '')
    .replace(/\W/g, character => ASCII_BY_LETTER[character] ?? character);
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/** A term matches a word that it is a prefix or a regular plural of. */
function matchesWord(term: string, word: string): boolean {
  return word.startsWith(term) || term === `${word}s` || term === `${word}es`;
}

function matchesAllTerms(text: string, terms: string[]): boolean {
  const words = tokenizeText(text);
  return terms.every(term => words.some(word => matchesWord(term, word)));
}

/**
 * Returns the products whose name, category and tags contain every word of `searchText`, in any
 * order. Those that match by name alone come first.
 */
export function searchProducts(
  products: Product[],
  categories: Category[],
  searchText: string,
): Product[] {
  const terms = tokenizeText(searchText);
  if (terms.length === 0) {
    return [];
  }
  const categoryNamesById = new Map(categories.map(({id, name}) => [id, name]));
  const matches = products.filter(({name, category_id, tags}) =>
    matchesAllTerms([name, categoryNamesById.get(category_id), ...tags].join(' '), terms),
  );
  const isNameMatch = (product: Product) => matchesAllTerms(product.name, terms);
  return [...matches.filter(isNameMatch), ...matches.filter(product => !isNameMatch(product))];
}
