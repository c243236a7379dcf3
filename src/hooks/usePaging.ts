import { useState } from 'react';

/** The growing limit of a live query. More may exist while the loaded count equals `maxCount`. */
export function usePaging(pageSize: number) {
  const [maxCount, setMaxCount] = useState(pageSize);
  return { maxCount, loadMore: () => setMaxCount(maxCount + pageSize) };
}

export type Paging = ReturnType<typeof usePaging>;
