import {useState} from 'react';

/** Holds a page index that stays in range when a refetch lowers `pageCount`. */
export function usePageIndex(pageCount: number): [number, (index: number) => void] {
  const [index, setIndex] = useState(0);
  return [index < pageCount ? index : 0, setIndex];
}
